import type { CustomerLanguage } from '@contact-center/contract/languages';

/** When a message has several, the first of these decides. */
export const SMALL_TALK_KINDS = [
  'unhelpful',
  'thanks',
  'bye',
  'no',
  'yes',
  'greeting',
  'okay',
] as const;
export type SmallTalk = (typeof SMALL_TALK_KINDS)[number];

/** Model-written. `okay` also holds the words that may pad the others. */
export const SMALL_TALK_PHRASES: Record<CustomerLanguage, Record<SmallTalk, string>> = {
  en: {
    unhelpful:
      '((that|this|it) )?(didnt|doesnt|did not|does not) (help|work|answer my question)( me)?|((thats|that is|this is|its) )?(not (helpful|what i (asked|meant|need|wanted))|wrong( answer)?)|you (dont|do not) understand',
    thanks:
      '(no |many )?(thanks?|thank (you|u)|thankyou|thx|thnx|ty|tysm|cheers)( for ~3(help|helping|info|information|answer|reply|time|assistance|that|everything))?|(much |i )?appreciated?( it| that| your help)?|(that|this|it) (helped|helps|worked|works)|((thats|that was|that is|youve been|you were) )?(very |really )?helpful',
    bye: 'bye|goodbye|good night|see (you|ya)( later)?|take care|have a (nice|good|great) (day|one|evening)|(no )?(thats|that is) (all|it)|nothing else|never ?mind',
    no: 'no|nope|nah|not really',
    yes: 'yes|yeah|yep|yup',
    greeting:
      'hi+|he+y+|hel+o+|hiya|howdy|yo|greetings|(good )?(morning|afternoon|evening)|good day|how are (you|u)( doing| today)?|hows it going|whats up|start|i (have|got) a (quick )?question|(can|could) you help( me)?|i need (some )?help|help( me)?',
    okay: 'ok|okay|k|alright|all right|sure|cool|great|good|nice|fine|perfect|awesome|excellent|got it|i see|understood|sounds good|oh|ah|hm+|there|all|everyone|team|guys|bot|again|so much|very much|a lot|a bunch|a million|please|and|then|for now',
  },
  es: {
    unhelpful: '(eso )?no (me )?(ayuda|ayudo|sirve|sirvio|funciona)|no es (eso|lo que pregunte)',
    thanks: '(no |muchas |muchisimas |mil )?gracias( por ~1ayuda)?|muy amable',
    bye: 'adios|hasta (luego|pronto)|chao|eso es todo',
    no: 'no',
    yes: 'si|claro',
    greeting: 'hola+|buen(os|as) (dias|tardes|noches)|buenas|buen dia|que tal|como estas?|ayuda',
    okay: 'vale|bien|perfecto|genial|de acuerdo|entendido|listo',
  },
  pt: {
    unhelpful: '(isso )?nao (me )?(ajudou|ajuda|funcionou|resolveu)|nao e isso',
    thanks: '(muito )?obrigad[oa]( pela ajuda)?|valeu|obg',
    bye: 'tchau|ate (logo|mais)|adeus|so isso',
    no: 'nao',
    yes: 'sim',
    greeting: 'oi+|ola|bom dia|boa (tarde|noite)|tudo (bem|bom)|ajuda',
    okay: 'certo|beleza|otimo|perfeito|entendi|ta bom',
  },
  fr: {
    unhelpful: '(ca|cela) (ne )?(maide|marche|fonctionne) pas|ce nest pas (ca|ma question)',
    thanks: '(non )?merci( beaucoup| bien| pour ~1aide)?|je vous remercie',
    bye: 'au revoir|bonne (journee|soiree)|a bientot|cest tout',
    no: 'non',
    yes: 'oui',
    greeting: 'bonjour|bonsoir|salut|coucou|(comment )?ca va',
    okay: 'daccord|parfait|super|tres bien|compris',
  },
  de: {
    unhelpful: '(das )?(hilft|half|funktioniert) (mir )?nicht( weiter)?|das hat nicht geholfen',
    thanks:
      '(nein )?danke( schon| sehr| dir| fur ~1hilfe)?|dankeschon|(vielen|besten|herzlichen) dank( fur ~1hilfe)?',
    bye: 'tschuss|auf wiedersehen|bis bald|das wars',
    no: 'nein',
    yes: 'ja',
    greeting: 'hallo|guten (tag|morgen|abend)|moin|servus|wie gehts|hilfe',
    okay: 'alles klar|gut|prima|verstanden|perfekt',
  },
  id: {
    unhelpful: '(itu )?(tidak|gak|nggak) membantu|bukan itu',
    thanks: '(terima ?kasih|makasih)( banyak)?|trims',
    bye: 'sampai jumpa|dadah|itu saja',
    no: 'tidak|nggak|gak|belum',
    yes: 'ya|iya',
    greeting: 'halo|hai|(selamat )?(pagi|siang|sore|malam)|permisi|apa kabar|assalamualaikum',
    okay: 'oke|baik|siap|sip|kak|min',
  },
  zh: {
    unhelpful:
      '(这|還|还)?(没有?|沒有?)(用|帮助|幫助|解决|解決)|答非所问|不是这个(意思|问题)?|不对',
    thanks:
      '(非常|十分|太)?(谢谢|謝謝|感谢|感謝|多谢|多謝|谢了)(你们|你|您)?(的帮助)?|辛苦了|解决了',
    bye: '再见|再会|再見|拜拜|没事了|没有了|没问题了',
    no: '不是|没有|不',
    yes: '是的|是|对|有',
    greeting:
      '[你您]们?好吗?|嘿|午安|最近怎么?样|嗨|哈[喽啰囉]|在吗|在嗎|在不在|(早上|上午|中午|下午|晚上)好|早安?|请问',
    okay: '好的|好|嗯|哦|行|明白|知道|收到|可以|了|啦|啊|呀|吧|亲',
  },
  ja: {
    unhelpful:
      '解決(しません|しない|していません)(でした)?|違います|役に立(たない|ちません)(でした)?',
    thanks: '(どうも)?(ありがとう|有難う)(ございます|ございました)?|助かりました|どうも',
    bye: 'さようなら|失礼します|またね',
    no: 'いいえ',
    yes: 'はい',
    greeting: 'こんにち[はわ]|こんばんは|おはよう(ございます)?|もしもし|すみません|はじめまして',
    okay: 'わかりました|分かりました|了解(です|しました)?|なるほど',
  },
  ko: {
    unhelpful: '도움이 안 ?(돼요|됐어요|됩니다)|그게 아니(에요|라)',
    thanks: '(정말 )?(감사합니다|감사해요|감사|고맙습니다|고마워요?)',
    bye: '안녕히 (계세요|가세요)|수고하세요',
    no: '아니요|아니오|아뇨',
    yes: '네|예',
    greeting: '안녕하세요|안녕하십니까|안녕|여보세요',
    okay: '알겠습니다|알겠어요|좋아요',
  },
  ar: {
    unhelpful: '(هذا )?(لم يساعدني|لم يساعد|غير مفيد|لا يفيد)',
    thanks: '(لا )?شكرا( جزيلا| لك| لكم)*|مشكور|أشكرك',
    bye: 'مع السلامة|وداعا|إلى اللقاء',
    no: 'لا',
    yes: 'نعم|أجل',
    greeting:
      'مرحبا|أهلا( وسهلا)?|السلام عليكم( ورحمة الله( وبركاته)?)?|سلام|(صباح|مساء) الخير|هلا',
    okay: 'حسنا|تمام|طيب',
  },
};

/** English varies too much for phrases: a cue among only these words is small talk too. */
export const COURTESY = {
  thanks:
    '<(thanks?|thankful|grateful|gratitude|appreciated?|obliged|(big|great|huge) help|good job)>',
  greeting:
    '^((well|why|oh|so) )?(hi|hello|hey|howdy|greetings|hows|how (are|is) (things|everything|your day|life)|how have you been)>',
  words: `a again ai all alright and answer answering answers are assistance assisting assistant be been best big bot buddy cooperation day
    did doing everything fast fine folks for friend going good great has have help helped helpful helping how huge i im info information is it its
    job just kind kindly know letting life like lot lovely man mate me much my need needed nice oh ok okay providing question quick really reply
    response sir so sorted super support sweet that thats the there things this time to today very want wanted was well were what why with
    wonderful would you your youre youve am anyone`,
};
