import type { CustomerLanguage } from '@contact-center/contract/languages';

/**
 * Requests come in more shapes than person-phrases.ts can list, so a word for staff also counts
 * beside any sign of a wish. Model-written, in the notation of engine/patterns.ts.
 */
interface PersonCues {
  /** Ways to name a person besides the language's staff words. */
  people: string;
  /** Wishing, asking, handing over, getting in touch, and "with a…" as opposed to "with the…". */
  wishes: string;
  /** The clause tells of staff, or asks about them, instead of asking for them. */
  stories: string;
}

export const PERSON_CUES: Record<CustomerLanguage, PersonCues> = {
  en: {
    people: `(by|from|with|need|want|get|let|have|me|if|(type|write|explain|this|me) to) a person|any people|people (i|we) (can|could)|with your team|(someone|somebody) who can (actually |really )?(help|fix|sort|answer|decide)|live chat|(member|one|someone|somebody) of (your|the) (team|staff)|(somebody|someone|anyone|anybody) ((from|on|in|at) (your|support|the (team|company))|who (actually |really )?works)|
      (anybody|anyone|someone|somebody) (there|here|around)|your (people|colleagues?)|non (bot|robot)`,
    wishes: `<(wants?|wanna|needs?|like|prefer|rather|better|demand|insist|require[sd]?|please|pls|plz|can|could|would|should|may|possible|chance|let|lets|have|get|gimme|give|bring|send|fetch|find|
      put|take|hook|patch|wake|tell|ask|call|ring|see|speak|spk|talk|chat|deal|dealing|handled?|handling|look|help|assist|answer|reply|respond|join|jump|step|involve|loop|over|through|
      where|wheres|any|anybody|anyone|available|online|waiting|wait|now|time for|only|(with|to|from|by) (an?|your team))>`,
    stories: `<(said|told|says|promised|spoke|talked|called|asked me|gave|sent|was|were|had|did|didnt|helped|thanks? (to|for)|rude|yesterday|earlier|ago|last (week|time|night|month)|
      become|becoming|apply|work as|as an?|hire|hiring|salary|hours|open|opens|close|closes|number|email|address|discount|add|remove|invite|delete|create|assign|schedule|meeting|
      how (many|much|long|old)|what (is|are|does|do)|whats|if you|if youre|you are|youre|is this|am i|whether|about humans|an? ai|safe for|for humans?|like an? human|more human)>`,
  },
  es: {
    people:
      '(una|alguna) persona|alguien (de|del|que)|human[oa]s?|(agentes|asesores|operadores)|miembro del equipo|(un|su) (emplead[oa]|responsable|jefe)',
    wishes: `<(quier[a-z]+|quisiera|gustaria|necesit[a-z]+|prefi[a-z]+|prefer[a-z]+|exijo|deseo|pued[a-z]+|podri[a-z]+|posible|favor|hay|donde|disponibles?|urge|
      (pas|pon|mand|comuni|conect|transf|deriv|llam|habl|trat|atend|atiend|atenc|ayud|contact|revis|respond|escrib)[a-z]*|(con|de|a|por) (una?|algun))>`,
    stories:
      '<(dijo|dijeron|hable|llamo|atendio|ayudo|prometio|ayer|fue|era|ser (un )?agente|trabajar|horarios?|telefono|numero|cuant[oa]s?|dinero|enviar)>',
  },
  pt: {
    people:
      '(uma|alguma) pessoa|alguem (d[aeo]|que)|human[oa]s?|membro da equipe|(um|o|seu) (funcionario|responsavel|chefe)',
    wishes: `<(quer[a-z]+|gostaria|precis[a-z]+|prefi[a-z]+|prefer[a-z]+|exijo|pod[a-z]+|posso|possivel|favor|tem|algum|cade|onde|disponivel|
      (pass|bot|coloc|mand|conect|transf|encaminh|cham|lig|fal|convers|atendi|atenda|atender|ajud|contat|respond|escrev|exist)[a-z]*|alguma|(com|de|para|pra|por) uma?)>`,
    stories:
      '<(disse|falou|falei|ligou|atendeu|ajudou|prometeu|ontem|foi|era|trabalhar|horarios?|telefone|numero|quant[oa]s?|dinheiro|enviar|pix)>',
  },
  fr: {
    people:
      'quelquun (de|du|qui)|(a|avec|par) une personne|humaine?s?|(conseillers|agents)|membre (de votre |de l|du )(equipe|personnel)|un employe',
    wishes: `<(veux|voudrais|jaimerais|souhaite[a-z]*|besoin|prefere[a-z]*|jexige|faut|peut|peux|puis|pouvez|pourr[a-z]+|possible|svp|plait|disponible|relais|ou est|y a|
      (pass|mett|bascul|transfer|redirig|appel|rappel|parl|discut|contact|aid|repond|demand|ecri)(e|er|ez|re)|(avec|a|par|vers) une?|dune?)>`,
    stories:
      '<(dit|promis|jai (parle|eu|appele)|hier|etait|devenir|horaires?|numero|combien|argent|envoyer|virement)>',
  },
  de: {
    people:
      'jemand(em|en)? (von|vom|aus)|(mit|von|zu) einer person|menschlich[a-z]*|kolleg(en|in)|(den|zum|ihren) chef',
    wishes: `<(will|mochte|brauche|benotige|hatte gerne?|gerne?|lieber|verlange|bitte|kann|konnte|konnen|soll|sollte|moglich|wo ist|wo finde|gibt es|hol|holen|geben|verfugbar|erreichbar|her|
      (weiterleit|ubergeb|ubernehm|verbind|anruf|zuruckruf|ruckruf|sprech|klar|schreib|red|meld|kummer|helf|hilf|kontakt)[a-z]*|(mit|von|zu|an|durch) eine[mnr]?)>`,
    stories:
      '<(sagte|gesagt|gesprochen|versprochen|geholfen|gestern|war|bewerben|offnungszeiten|[a-z]*nummer|wie viele?|rabatt)>',
  },
  id: {
    people: '(admin|cs|operator|petugas|agen|staf|orang)nya',
    wishes: `<(mau|ingin|pengen|butuh|perlu|minta|mohon|tolong|bisa|boleh|ada|mana|langsung|
      [a-z]*(hubung|sambung|terus|alih|panggil|bicara|ngomong|ngobrol|tanya|bantu|layan)[a-z]*)>`,
    stories: '<(bilang|kata|katanya|kemarin|tadi|jadi|menjadi|daftar|jam|nomor|berapa|biaya)>',
  },
  zh: {
    people: '你们的?员工',
    wishes:
      '要|想|请|請|麻烦|麻煩|帮|幫|给我|給我|能|可以|安排|处理|處理|联系|聯繫|回复|回覆|出来|出來|来|來|呢|在|换|換|转|轉|接',
    stories:
      '说过|说了|(客服|专员|经理|主管|人员)说|告诉|昨天|上次|之前|刚才|态度|应聘|招聘|几点|多少|提醒|会议|邮件|短信|日程|日历|电话|推特|微博|号码|投诉',
  },
  ja: {
    people: '担当の人|人の(対応|サポート)|生身の人|有人|(対応|相談|話)(できる|せる)(人|方)',
    wishes:
      'ください|下さい|ほしい|欲しい|たい|お願い|おねがい|希望|できます|もらえ|いただけ|ますか|ませんか|変更|切り替|して$',
    stories: '言われ|言って|ました|でした|昨日|先日|募集|応募|営業時間|電話番号|何人',
  },
  ko: {
    people: '사람(이|과|이랑|하고|한테)',
    wishes: '주세요|줘|주실|싶|필요|원해|원합|부탁|요청|호출|연결|가능|있나요|계세요|계신가요',
    stories: '했는데|했어요|했습니다|말했|어제|채용|지원하|운영 ?시간|전화번호|몇|할인|다른 사람',
  },
  ar: {
    people: '(ب|ل|مع |من )(شخص|أحد)|بشرية|(موظف|إنسان|شخص)ا|فريق الدعم|(أحد|حدا?|شخص) من',
    wishes: `<(أريد|أود|أرغب|أحتاج|محتاج|أبغى|أبي|بدي|عايز|عاوز|أفضل|ممكن|يمكن[^ ]*|خلي|دع|أرجو|رجاء|وين|أين|
      [^ ]*(حول|حويل|وصل|تواصل|كلم|تحدث|ساعد|تصل)[^ ]*)>`,
    stories: '<(قال|قالت|أخبرني|أمس|كان|وظيفة|ساعات|رقم|كم|مال|أموال|مبلغ)>',
  },
};
