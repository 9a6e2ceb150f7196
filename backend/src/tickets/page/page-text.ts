import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';

const en = {
  open: 'Received',
  in_progress: 'In progress',
  pending: 'Waiting for a reply',
  resolved: 'Resolved',
  closed: 'Closed',
  you: 'You',
  reply: 'Your reply',
  send: 'Send',
  followUp: 'This request is closed. A reply opens a new one.',
  rate: 'How did we do? (5 is best)',
  thanks: 'Thank you for your rating.',
  empty: 'Write a message of up to 20,000 characters.',
  gone: 'This link is not valid any more.',
  attach: 'Files (optional)',
  badFiles: 'Nothing was sent. Choose up to 10 files, none empty or over 25 MB.',
};

export type PageText = typeof en;

/** Each list follows the order of the English lines. The translations are model-written. */
// prettier-ignore
const TRANSLATIONS: Record<Exclude<CustomerLanguage, 'en'>, string[]> = {
  zh: ['已受理', '处理中', '等待回复', '已解决', '已关闭', '您', '您的回复', '发送', '此工单已关闭，回复将创建新工单。', '您对本次服务满意吗？（5 分为最高）', '感谢您的评价。', '请输入不超过 20,000 个字符的内容。', '此链接已失效。', '附件（可选）', '未发送。最多可选 10 个文件，文件不能为空，且不能超过 25 MB。'],
  ja: ['受付済み', '対応中', '返信待ち', '解決済み', '終了', 'あなた', '返信', '送信', 'このお問い合わせは終了しました。返信すると新しく受け付けます。', '対応はいかがでしたか（5 が最高）', 'ご評価ありがとうございます。', '20,000 文字以内で入力してください。', 'このリンクは無効です。', '添付ファイル（任意）', '送信されませんでした。空でない 25 MB 以下のファイルを 10 個まで選んでください。'],
  ko: ['접수됨', '처리 중', '답변 대기', '해결됨', '종료됨', '나', '답장', '보내기', '종료된 문의입니다. 답장하면 새 문의가 접수됩니다.', '상담은 어떠셨나요? (5점 만점)', '평가해 주셔서 감사합니다.', '20,000자 이내로 입력해 주세요.', '더 이상 유효하지 않은 링크입니다.', '첨부 파일(선택)', '전송되지 않았습니다. 비어 있지 않은 25MB 이하의 파일을 10개까지 선택해 주세요.'],
  es: ['Recibida', 'En curso', 'Esperando respuesta', 'Resuelta', 'Cerrada', 'Tú', 'Tu respuesta', 'Enviar', 'Esta solicitud está cerrada. Si respondes, se abrirá una nueva.', '¿Qué tal lo hicimos? (5 es lo mejor)', 'Gracias por tu valoración.', 'Escribe un mensaje de hasta 20 000 caracteres.', 'Este enlace ya no es válido.', 'Archivos (opcional)', 'No se envió nada. Elige hasta 10 archivos, ninguno vacío ni de más de 25 MB.'],
  pt: ['Recebido', 'Em andamento', 'Aguardando resposta', 'Resolvido', 'Encerrado', 'Você', 'Sua resposta', 'Enviar', 'Este pedido está encerrado. Uma resposta abre um novo.', 'Como foi o atendimento? (5 é o melhor)', 'Agradecemos a sua avaliação.', 'Escreva uma mensagem de até 20.000 caracteres.', 'Este link não é mais válido.', 'Arquivos (opcional)', 'Nada foi enviado. Escolha até 10 arquivos, nenhum vazio ou com mais de 25 MB.'],
  fr: ['Reçue', 'En cours', 'En attente de réponse', 'Résolue', 'Fermée', 'Vous', 'Votre réponse', 'Envoyer', 'Cette demande est fermée. Une réponse en ouvre une nouvelle.', 'Votre avis ? (5 est la meilleure note)', 'Merci pour votre note.', 'Écrivez un message de 20 000 caractères au plus.', 'Ce lien n’est plus valide.', 'Fichiers (facultatif)', 'Rien n’a été envoyé. Choisissez jusqu’à 10 fichiers non vides, de 25 Mo au plus chacun.'],
  de: ['Eingegangen', 'In Bearbeitung', 'Wartet auf Antwort', 'Gelöst', 'Geschlossen', 'Sie', 'Ihre Antwort', 'Senden', 'Diese Anfrage ist geschlossen. Eine Antwort eröffnet eine neue.', 'Wie zufrieden sind Sie? (5 ist am besten)', 'Danke für Ihre Bewertung.', 'Schreiben Sie eine Nachricht mit bis zu 20.000 Zeichen.', 'Dieser Link ist nicht mehr gültig.', 'Dateien (optional)', 'Es wurde nichts gesendet. Wählen Sie bis zu 10 Dateien, keine leer oder größer als 25 MB.'],
  id: ['Diterima', 'Sedang diproses', 'Menunggu balasan', 'Selesai', 'Ditutup', 'Anda', 'Balasan Anda', 'Kirim', 'Permintaan ini sudah ditutup. Balasan akan membuka permintaan baru.', 'Bagaimana layanan kami? (5 terbaik)', 'Terima kasih atas penilaian Anda.', 'Tulis pesan hingga 20.000 karakter.', 'Tautan ini tidak berlaku lagi.', 'Berkas (opsional)', 'Tidak ada yang terkirim. Pilih hingga 10 berkas yang tidak kosong, masing-masing maksimal 25 MB.'],
  ar: ['تم الاستلام', 'قيد المعالجة', 'بانتظار الرد', 'تم الحل', 'مغلق', 'أنت', 'ردك', 'إرسال', 'هذا الطلب مغلق. سيفتح ردك طلبًا جديدًا.', 'كيف كانت خدمتنا؟ (5 هي الأفضل)', 'شكرًا على تقييمك.', 'اكتب رسالة لا تتجاوز 20,000 حرف.', 'هذا الرابط لم يعد صالحًا.', 'ملفات (اختياري)', 'لم يُرسل شيء. اختر حتى 10 ملفات غير فارغة، لا يتجاوز كل منها 25 ميغابايت.'],
};

/** The first of the browser's languages that the page speaks. */
export function pageLanguage(accepted: string[]): CustomerLanguage {
  return accepted.map(customerLanguageOf).find(Boolean) ?? 'en';
}

export function pageText(language: CustomerLanguage): PageText {
  if (language === 'en') return en;
  const lines = TRANSLATIONS[language];
  return Object.fromEntries(Object.keys(en).map((key, index) => [key, lines[index]])) as PageText;
}
