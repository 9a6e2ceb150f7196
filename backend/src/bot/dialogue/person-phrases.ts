import type { CustomerLanguage } from '@contact-center/contract/languages';

/** How a language asks for a person (model-written), in the notation of engine/patterns.ts. */
export interface PersonPhrases {
  /** Words for someone at the company. Alone in a message, they ask for that person. */
  staff: string;
  /** Words that mean a person only after a verb such as "talk to". */
  anyone: string;
  /** Requests, in which STAFF and ANYONE stand for the words above. */
  asks: string;
  /** Removed first: turning a person down, and other senses of the same words. */
  ignores: string;
  /** Words that may stand beside a lone staff word. */
  padding: string;
}

export const PERSON_PHRASES: Record<CustomerLanguage, PersonPhrases> = {
  en: {
    staff: `humans?|human being|agents?|operators?|representatives?|reps?|advis[eo]rs?|supervisor|manager|
      (real|live|actual|living|breathing) (person|people|individual|support|help|chat|assistance)|customer (service|support|care)|
      staff|employee|associate|specialist|consultant|team member|csr`,
    anyone: `person|people|someone|somebody|anyone|anybody|some one|assistant|support|colleagues?|your (team|boss)|the team|
      technician|expert|help ?desk|customer assistance|higher up|whoever`,
    asks: `<(talk|talking|speak|speaking|chat|chatting|discuss|deal|communicate|a word|conversation) ~2(t?too?|with|w|2) ~3(STAFF|ANYONE)>|
      <(talk|speak|chat) (an? )?(STAFF|person|someone)>|
      <(connect|transfer|put|pass|forward|switch|redirect|route|hand|patch|direct|escalate|refer|send) (me|us|this chat|this conversation|the chat) ~5(STAFF|ANYONE)>|
      <(connect(ed)?|transfer(red)?|switch(ed)?|escalated?|forward(ed)?|redirect(ed)?|passed|through|over|handoff|get) ~1(to|with) ~2(STAFF)>|<(hand|pass) (this|it) ~1to ~2(STAFF|ANYONE)>|
      <(want|need|like|rather|prefer|can|could|please|pls|any|get|give|bring|wheres|possible) ~6(an? (real |live |actual )?human|humans|(real|live|actual) (person|people|human|agent))>|
      <(STAFF|person|someone|somebody|anyone) (is )?(available|free|around|there) to (help|talk|chat|speak|assist)>|<any (STAFF) (there|here|around)>|
      <(contact|contacting|reach|reaching|hold of|touch with|connect with|connect to) ~3(?!customer )(STAFF|person|someone|somebody|assistant)>|
      <(want|need|get|give|gimme|find|like|prefer|request|requesting|demand|bring|fetch|call|have|wheres|where is|waiting for|asked for|asking for|use) (me |us )?(an? |the |your |some |one of your )?(real |live |actual |human |proper |damn |fucking |customer (service|support|care) |support )*(?!customer |employee|staff )(STAFF)>|
      <(want|need|get me|give me|prefer|like) a person>|<get me (someone|somebody)>|<(need|want) (someone|somebody) (to (help|assist)|who|from|real)>|<(transfer|direct|connect) to me ~1(STAFF|ANYONE)>|
      <(help|assistance|answer|reply|hear|support) from ~2(STAFF|person|someone|somebody)>|
      <(is|are) there ~2(STAFF|person|someone|somebody|anyone|anybody)( (there|here|available|online|around|real|(i|we) (can|could)|(to|who can|that can) (talk|speak|chat|help))>|$)|
      <(STAFF|person|someone|anyone) (available|online|on duty|on the line|please|pls|plz|asap)$|
      <(can|could|let|have|would) (an? |the |your )?(STAFF|person) ~1(help|assist|look|take|handle|call|contact|join|answer|check)>|
      <(someone|somebody|anyone|person|STAFF) (~1(i can|i could|to) (talk|speak|chat)|(to |please )?(call|ring|phone|contact) me|(could |can |to )?take over|from (your|the) (team|staff|support))>|
      <(someone|somebody|anyone) (real|human|alive|in charge|with a pulse)>|<(live|human) (agent|support|operator|help|assistance|representative)>|<flesh and blood>|
      <(not|no|no more|stop|enough|tired of|sick of|done with|instead of|rather than|dont want|hate) ~4(bots?|robots?|chatbots?|automated (replies|answers|responses|messages))>|
      <(dont|not|done|stop) ~2(talk|speak|chat|talking) (to|with) (an? )?(machine|computer|ai|bot|robot)>|<who (can|could|do|should) i (talk|speak) (to|with)>|<put an? (STAFF|person) on>|<escalate( (this|it|my|please)>|$)|<(transfer|connect) me( please| now)?$|<pass me (on|over|along)$|<put me through>|<(want|need|like) to (reach|contact) customer (service|support|care)>`,
    ignores: `<(dont|do not|didnt|did not|never|no longer|not) (really |actually |even )?(want|wanna|need|wish|require|ask for|asking for|asking|looking for|have to) (?:(?!bot|robot|chatbot|machine|i |this |just |get |give )[a-z]+ ){0,6}(STAFF|ANYONE)>|
      <no need ~6(STAFF|ANYONE)>|<(dont|do not|no need to) (transfer|connect|put|pass|escalate)>.*|<(without|rather not) ~4(STAFF|ANYONE)>|^no (STAFF)>( needed| please)?|
      <(travel|estate|insurance|booking|user|cleaning|letting|leasing|customs|shipping|delivery|tour|mobile|network|phone|password|task|package|file|secret|free|sales tax|tax|financial|property|my|our|his|her|their) (agents?|operators?|managers?|advis[eo]rs?|representatives?|consultant|supervisor|assistant|colleagues?|staff|employee)>|
      <human (resources?|rights|error|body|hair|trafficking)>|<(are|r) (you|u) ~4(STAFF|person|bot|robot)>( or ~3(STAFF|person|bot|robot)>)?|
      <(am i|if i am|if im|whether im|i was|i have been|ive been) (talking|speaking|chatting)>.*|<(youre|you are|im|i am) not ~2(bot|robot)>|<in person>|(?<!what )<do i (have|need) to>.*|<(send|sent|pay|paid) (?!me|us)~6to (the|an) agent>|
      <(STAFF) (account|login|portal|discount|number|id|code|fees?|commission|job|position|role|hours)>|<how (do you|do i|to|would you|would i) say>.*|<remind(er)?>.*`,
    padding:
      'a|an|the|please|pls|plz|now|real|live|human|actual|just|yes|no|ok|hi|hello|hey|i|said|help|thanks|only|right|me',
  },
  es: {
    staff: `humano|ser humano|agentes?|operadora?|asesora?|representante|supervisora?|encargad[oa]|gerente|ejecutiv[oa]|persona (real|de verdad|fisica|humana)|(atencion|servicio) al cliente|atencion humana`,
    anyone: 'persona|alguien|soporte|emplead[oa]|responsable|personal|equipo',
    asks: `<(hablar|hablo|chatear|conversar|platicar|comunic[a-z]+|contact[a-z]+|pas[ae]r?me|pasas?|pases?|pon[a-z]*me|pones|conect[a-z]+|transf[a-z]+me|transfieres?|deriv[a-z]+) ~2(con|a|al) ~3(STAFF|ANYONE)>|
      <(quiero|necesito|quisiera|prefiero|dame|deme|solicito|pasame) (a )?(una? |el )?(STAFF|persona)>|<(atienda|atiende|atender|ayudar|ayudarme|atenderme|atendid[oa] por|ayude|llame) ~1(STAFF|ANYONE)>|
      <hay (alguien|alguna persona|(algun|un) (STAFF))>|<(STAFF|ANYONE) (que )?me (atienda|ayude|pueda)>|<(no quiero|basta de|hart[oa] de|no mas) ~3(bots?|robots?|maquina)>`,
    ignores: `<no (quiero|necesito|hace falta|es necesario|me pases|deseo) (?:(?!bot|robot|maquina|quiero)[a-z]+ ){0,5}(STAFF|ANYONE)>|<agente (de viajes?|inmobiliario|de seguros)>|<mi (STAFF)>|<eres ~2(STAFF|persona)>`,
    padding: 'un|una|por|favor|porfa|ya|ahora|real|humano|hola|con',
  },
  pt: {
    staff: `humano|ser humano|atendentes?|agente|operadora?|representante|supervisora?|gerente|consultora?|pessoa (real|de verdade)|gente de verdade|atendimento (humano|ao cliente)`,
    anyone: 'pessoa|alguem|suporte|funcionari[oa]|responsavel|equipe|atendimento',
    asks: `<(falar|falo|fala|conversar|contato|contactar|contatar) ~2(com|c) ~3(STAFF|ANYONE)>|<(me (passa|passe|passar|transfere|transfira|transferir|encaminh[a-z]+|conect[a-z]+|coloc[a-z]+)|(passe|transfira|ligue) me) ~5(STAFF|ANYONE)>|
      <(quero|preciso|queria|prefiro|chama|chame|chamar|cade|gostaria|transferir para) (de )?(uma? |o )?(STAFF)>|<(quero|preciso de) uma pessoa>|<(transferid[oa]|encaminhad[oa]|ajuda) (para|de) ~1(STAFF)>|<atendid[oa] por ~1(STAFF|ANYONE)>|
      <(tem|ha) (alguem|alguma pessoa|(algum|um) (STAFF))>|<(STAFF|ANYONE) ~2me (atender|atenda)>|<(nao quero|chega de|cansei de) ~3(bots?|robos?|maquina)>`,
    ignores: `<nao (quero|preciso|precisa|me transfira) (?:(?!bot|robo|maquina|quero)[a-z]+ ){0,5}(STAFF|ANYONE)>|<agente de (viagens?|seguros)>|<(meu|minha) (STAFF)>|<voce e ~2(STAFF|pessoa)>`,
    padding: 'um|uma|por|favor|pfv|ja|agora|real|humano|oi|ola|com',
  },
  fr: {
    staff: `humain|etre humain|conseill(er|ere)|agent|operat(eur|rice)|representant|superviseur|responsable|vraie personne|personne (reelle|physique)|service (client|clientele)`,
    anyone: 'une personne|quelquun|quelqu un|support|employe|equipe|technicien|interlocuteur',
    asks: `<(parler|parle|discuter|echanger|joindre|contacter|relation|contact|passez moi|passe moi|me passer|transferez moi|me transferer) ~4(STAFF|ANYONE)>|
      <(veux|voudrais|souhaite|besoin|prefere|demande|jaimerais|avoir|appelez) (d?une? |le )?(vrai )?(STAFF)>|<y a (t il )?(quelquun|un (STAFF))>|<(marre|assez|veux pas|veux plus) ~4(bots?|robots?|machine)>|<quun (STAFF) me>|<(STAFF|quelquun) ~2(maider|me repondre|me rappeler|disponible)>`,
    ignores: `<(pas besoin|veux pas|souhaite pas|inutile de|pas la peine) (?:(?!bot|robot|machine|je )[a-z]+ ){0,5}(STAFF|ANYONE)>|<agent (de voyages?|immobilier|dassurance)>|<(mon|ma) (agent|responsable)>|<(es tu|etes vous) ~2(STAFF)>`,
    padding: 'un|une|svp|stp|sil|vous|te|plait|vrai|humain|bonjour|vite|maintenant',
  },
  de: {
    staff: `mensch(en)?|(service|kunden|support)?mitarbeiter(in|n)?|(kunden)?berater(in)?|agent(en)?|vorgesetzten?|kunden(dienst|service|betreuer)|(echten?|realen?|richtigen?) person|ansprechpartner|sachbearbeiter`,
    anyone: 'person|jemand(em|en)?|support|team|chef',
    asks: `<(STAFF|ANYONE) ~3(sprechen|reden|chatten|verbinden|verbunden|weiterleiten|weitergeleitet|durchstellen|erreichen|telefonieren)>|<(verbinde|verbinden|verbindet|leite|leiten|stell|stellen) (sie )?mich ~4(STAFF|ANYONE)>|
      <(will|mochte|brauche|hatte|gib|geben|hol|holen) ~3(einen?|den|zum|zu einem) (echten |richtigen )?(STAFF)>|<(ist|gibt es) ~2(jemand|STAFF)( ~1(da|erreichbar|verfugbar|online)>|$)|<(kann|konnte) mir ~1(STAFF) ~1helfen>|<(kein|keinen|keinem|nicht mit) ~1(bot|roboter|chatbot|maschine)>`,
    ignores: `<(kein|keinen|keine|keinem|nicht mit|ohne) (einem |einer )?(echten )?(STAFF|ANYONE)>|<(mein|meinem|meinen) (STAFF|chef)>|<(bist du|sind sie) ~2(STAFF)>`,
    padding: 'ein|einen|eine|bitte|echter|echten|sofort|jetzt|hallo|zum',
  },
  id: {
    staff: `manusia|agen|operator|cs|admin|petugas|staf|customer service|layanan pelanggan|orang (asli|sungguhan|beneran)|supervisor|manajer`,
    anyone: 'orang|seseorang|tim|karyawan|atasan',
    asks: `<(bicara|berbicara|ngomong|ngobrol|chat|hubungkan|sambungkan|dihubungkan|disambungkan|sambungin|alihkan|terhubung|dilayani|dibantu) ~4(STAFF|ANYONE)(nya)?>|
      <(mau|ingin|butuh|perlu|minta|panggil|panggilkan|hubungi|menghubungi|ada) (bantuan |ke )?(STAFF)(nya)?>|<(bukan|jangan|tidak mau|gak mau) ~3(bot|robot|mesin)>`,
    ignores: `<((tidak|gak|nggak|ga|tak) (perlu|butuh|usah|mau|ingin)|jangan) (?:(?!bot|robot|mesin)[a-z]+ ){0,4}(STAFF|ANYONE)>|<agen (perjalanan|travel|asuransi|properti)>|<biaya admin>`,
    padding: 'tolong|dong|ya|kak|saja|aja|halo|mana|sekarang',
  },
  zh: {
    staff:
      '人工(客服|服务|服務|坐席)?|真人(客服)?|活人|客服(人员|人員|专员)?|工作人员|工作人員|专员|專員|坐席|经理|經理|主管|负责人',
    anyone: '人类|人類|个人|個人|你们的人|领导',
    asks: `(转|轉|装|专|找|接|换|換|叫|呼叫|要|联系|聯繫|聯絡|连线|切换)(接|到|给|給|成|一下|个|個|一个|一位|下|你们|你們|的){0,3}(STAFF)|人工(客服|服务|服務|坐席|在吗|呢|帮)|真人客服|
      (跟|和|与|與|同|让|讓|请|請).{0,4}(STAFF|人类).{0,4}(说|說|聊|谈|談|沟通|溝通|对话|對話|讲|通话|联系|处理|回复|来|接)|(跟|和)人(说|聊|谈|沟通|对话)|(有没有|有沒有|有)(STAFF)|(STAFF)在(吗|嗎|不在|哪)|有人(在)?(吗|嗎)|
      (找|来|换|叫)个人|(不要|不想|别|不跟|不和).{0,3}(机器人|機器人|机器|自动回复)|转人|人公客服`,
    ignores: `(不需要|不用|不要|无需|不必|别|不想|不找)(再|给我|帮我|转|轉|接|找|跟|和|联系){0,3}(STAFF)|人工的?(智能|智慧|费|費|成本|湖|合成)|真人(秀|版|电影)|(你|您)是.{0,3}(真人|人工|机器人)|客服(电话|電話|热线|时间|邮箱|的?工作时间|几点)|(我的?|给|产品|项目)(经理|主管)|(提醒|会议|日历|邮件).{0,20}(经理|主管)|(经理|主管).{0,20}(会议|邮件)`,
    padding: '请|請|啊|呀|吧|呢|谢谢|你好|快|快点',
  },
  ja: {
    staff:
      'オペレータ[ー-]?|担当者|担当の方|スタッフ|係の(人|方)|係員|人間|有人(チャット|対応|サポート)?|責任者|上司|カスタマー(サポート|サービス)',
    anyone: '人|誰か|だれか|サポート|店員|担当',
    asks: `(STAFF|ANYONE)(の方|の人|さん)?(と|に|へ).{0,5}(話|はなし|繋|つな|代わ|かわ|替わ|変わ|相談|チャット|連絡|転送|切り替|対応して|聞きたい)|(STAFF)(の方|さん)?(を|で|の対応を?|対応を?)?(お願い|おねがい|呼んで|出して|希望)|(STAFF|誰か)(の方)?は?(いますか|いませんか)|(ボット|ロボット|自動応答|bot|ai)(では|じゃ)な`,
    ignores: `(STAFF|ANYONE).{0,8}(不要|いりません|いらない|結構です|必要(は)?(ありません|ない)|なくて(いい|大丈夫)|(?<!つ)ないで)|人間(ですか|ドック)`,
    padding: 'ください|すみません|至急',
  },
  ko: {
    staff: '상담(원|사|직원)|직원|담당자|매니저|책임자|관리자|실제 사람|진짜 사람|고객 ?센터',
    anyone: '사람|인간',
    asks: `(STAFF|ANYONE)(분|님)?(과|와|이랑|랑|하고|에게|한테|을|를|으로|로|이|가)? ?(좀 |직접 |바로 )?(연결|통화|대화|얘기|이야기|상담|말하|채팅|바꿔|불러|전환)|(STAFF)(분|님)?(이|가|을|를)? ?(필요|부탁|원해|원합|있나요|계신가요|없나요)|(챗봇|봇|로봇) ?(말고|싫)`,
    ignores: `(STAFF|ANYONE).{0,8}(필요 ?없|안 ?해도|하지 ?마|괜찮|원하지 않)|사람(인가요|이에요|이세요)`,
    padding: '요|좀|제발|빨리',
  },
  ar: {
    staff:
      '(ب|ل|ال|بال|لل)?(موظف[ةاه]?|موظفين|ممثل|وكيل|مندوب|إنسان|بشري|بشر|مشرف|مدير|مسؤول|شخص حقيقي|خدم[ةه] العملاء)',
    anyone: '(ب|ل|ال|بال|لل)?(شخص|أحد|حدا?|دعم)',
    asks: `<(ال|لل)?[أنت]?(تحدث|تكلم|كلم|تواصل|حديث|محادث[ةه]|كلام|حكي|دردش[ةه]?) ~3(STAFF|ANYONE)>|<(ت?حولني|حولوني|تحويلي|وصلني|أوصلني|صلني|اربطني|توصيلي) ~3(STAFF|ANYONE)>|
      <(أريد|أحتاج|أبغى|أبي|بدي|عايز|عاوز|ممكن|يوجد|هناك) (إلى )?(STAFF)>|<لا أريد ~3(ال)?(روبوت|بوت|آلة)>`,
    ignores: `<(لا|ما|مش) (أريد|أحتاج|داعي|حاجة|أبغى|بدي|عايز) (?:(?!روبوت|بوت|أريد)[^ ]+ ){0,4}(STAFF|ANYONE)>|<وكيل (ال)?(سفر|سفريات|عقارات)>|<هل أنت ~1(STAFF)>`,
    padding: 'من|فضلك|لو|سمحت|رجاء|الآن|بشري|حقيقي',
  },
};
