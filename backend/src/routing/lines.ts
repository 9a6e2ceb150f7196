import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';

export interface RoutingLines {
  away: string;
  position: string;
  askRating: string;
  /** From 1 to 5, so that a numbered list shows each beside its score. */
  scores: string[];
  thanks: string;
  addComment: string;
  askComment: string;
  commentThanks: string;
}

const LINES: Record<CustomerLanguage, RoutingLines> = {
  en: {
    away: 'We are closed right now, and will be back {opens}. Write your question here and we will answer then.',
    position: 'You are number {position} in the queue. We will be with you as soon as we can.',
    askRating: 'How did we do? Please rate this conversation.',
    scores: ['Very bad', 'Bad', 'Okay', 'Good', 'Excellent'],
    thanks: 'Thank you for your rating.',
    addComment: 'Add a comment',
    askComment: 'Please write your comment.',
    commentThanks: 'Thank you for your comment.',
  },
  zh: {
    away: '现在是非工作时间，我们将于 {opens} 恢复服务。请在此留下您的问题，届时我们会回复您。',
    position: '您当前排在第 {position} 位，我们会尽快为您服务。',
    askRating: '请为本次服务评分。',
    scores: ['非常不满意', '不满意', '一般', '满意', '非常满意'],
    thanks: '感谢您的评分。',
    addComment: '添加评价',
    askComment: '请输入您的评价。',
    commentThanks: '感谢您的评价。',
  },
  ja: {
    away: 'ただいま営業時間外です。{opens} に再開します。ご用件をお送りいただければ、再開後にお返事します。',
    position: '現在 {position} 番目にお待ちいただいています。順番にご案内します。',
    askRating: '今回の対応はいかがでしたか。評価をお願いします。',
    scores: ['とても不満', '不満', '普通', '満足', 'とても満足'],
    thanks: '評価をありがとうございます。',
    addComment: 'コメントを追加',
    askComment: 'コメントをご入力ください。',
    commentThanks: 'コメントをありがとうございます。',
  },
  ko: {
    away: '지금은 운영 시간이 아닙니다. {opens}에 다시 시작합니다. 문의를 남겨 주시면 그때 답변드리겠습니다.',
    position: '현재 대기 순서는 {position}번째입니다. 최대한 빨리 연결해 드리겠습니다.',
    askRating: '상담은 어떠셨나요? 평가를 남겨 주세요.',
    scores: ['매우 불만족', '불만족', '보통', '만족', '매우 만족'],
    thanks: '평가해 주셔서 감사합니다.',
    addComment: '의견 남기기',
    askComment: '의견을 입력해 주세요.',
    commentThanks: '의견을 주셔서 감사합니다.',
  },
  es: {
    away: 'Ahora estamos cerrados. Volvemos: {opens}. Deja aquí tu pregunta y te responderemos entonces.',
    position: 'Eres el número {position} en la cola. Te atenderemos lo antes posible.',
    askRating: '¿Qué tal lo hicimos? Valora esta conversación.',
    scores: ['Muy mal', 'Mal', 'Regular', 'Bien', 'Excelente'],
    thanks: 'Gracias por tu valoración.',
    addComment: 'Añadir un comentario',
    askComment: 'Escribe tu comentario.',
    commentThanks: 'Gracias por tu comentario.',
  },
  pt: {
    away: 'Estamos fechados agora. Voltamos: {opens}. Deixe sua pergunta aqui e responderemos na volta.',
    position: 'Você é o número {position} na fila. Vamos atender você o quanto antes.',
    askRating: 'Como foi o atendimento? Avalie esta conversa.',
    scores: ['Muito ruim', 'Ruim', 'Regular', 'Bom', 'Excelente'],
    thanks: 'Obrigado pela avaliação.',
    addComment: 'Deixar comentário',
    askComment: 'Escreva seu comentário.',
    commentThanks: 'Obrigado pelo comentário.',
  },
  fr: {
    away: 'Nous sommes fermés pour le moment. De retour : {opens}. Écrivez votre question ici, nous y répondrons alors.',
    position: 'Vous êtes numéro {position} dans la file. Nous vous répondons dès que possible.',
    askRating: 'Qu’avez-vous pensé de cet échange ? Merci de le noter.',
    scores: ['Très mauvais', 'Mauvais', 'Correct', 'Bien', 'Excellent'],
    thanks: 'Merci pour votre note.',
    addComment: 'Commenter',
    askComment: 'Écrivez votre commentaire.',
    commentThanks: 'Merci pour votre commentaire.',
  },
  de: {
    away: 'Wir haben gerade geschlossen. Wieder erreichbar: {opens}. Schreiben Sie Ihre Frage hier, wir antworten dann.',
    position:
      'Sie sind Nummer {position} in der Warteschlange. Wir sind so bald wie möglich für Sie da.',
    askRating: 'Wie waren wir? Bitte bewerten Sie dieses Gespräch.',
    scores: ['Sehr schlecht', 'Schlecht', 'In Ordnung', 'Gut', 'Ausgezeichnet'],
    thanks: 'Danke für Ihre Bewertung.',
    addComment: 'Kommentar schreiben',
    askComment: 'Bitte schreiben Sie Ihren Kommentar.',
    commentThanks: 'Danke für Ihren Kommentar.',
  },
  id: {
    away: 'Saat ini kami tutup dan akan kembali {opens}. Tulis pertanyaan Anda di sini, kami akan menjawabnya nanti.',
    position: 'Anda nomor {position} dalam antrean. Kami akan melayani Anda secepatnya.',
    askRating: 'Bagaimana layanan kami? Beri nilai percakapan ini.',
    scores: ['Sangat buruk', 'Buruk', 'Cukup', 'Baik', 'Sangat baik'],
    thanks: 'Terima kasih atas penilaian Anda.',
    addComment: 'Tambahkan komentar',
    askComment: 'Silakan tulis komentar Anda.',
    commentThanks: 'Terima kasih atas komentar Anda.',
  },
  ar: {
    away: 'نحن خارج أوقات العمل الآن، ونعود {opens}. اكتب سؤالك هنا وسنرد عليك حينها.',
    position: 'ترتيبك في قائمة الانتظار: {position}. سنكون معك في أقرب وقت.',
    askRating: 'كيف كانت خدمتنا؟ يرجى تقييم هذه المحادثة.',
    scores: ['سيئة جدًا', 'سيئة', 'مقبولة', 'جيدة', 'ممتازة'],
    thanks: 'شكرًا على تقييمك.',
    addComment: 'إضافة تعليق',
    askComment: 'يرجى كتابة تعليقك.',
    commentThanks: 'شكرًا على تعليقك.',
  },
};

export const languageOf = (tag: string | null) => customerLanguageOf(tag) ?? 'en';

/** What routing says to customers. */
export const linesIn = (tag: string | null) => LINES[languageOf(tag)];
