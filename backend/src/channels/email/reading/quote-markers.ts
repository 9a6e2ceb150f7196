/** The lines by which mail programs introduce the mail that is being answered. */

const MAX_MARKER_LENGTH = 400;
const MAX_WRAPPED_LINES = 3;

const WROTE =
  /wrote|writes|écrit|escribió|escreveu|scritto|schrieb|schreef|skrev|kirjoitti|pisze|napisał|napsal|yazdı|пишет|писал|写道|寫道|작성|書きました|メッセージ|đã viết|menulis|كتب/i;
const ATTRIBUTION_OPENING = /^(-+ ?)?(On|Le|El|Em|Il|Am|Op|Den|W dniu|Dnia|在|\d{4})[\s\d年/.-]/;
const ADDRESS = /\S@\S/;
const DATE_OR_TIME = /\d:\d\d|\b(19|20)\d\d|\d[/.]\d+[/.]\d/;

const ORIGINAL_MESSAGE =
  /^[-_ ]{2,40}(original( message| mail)?|reply message|ursprüngliche nachricht|message d'origine|mensaje original|mensagem original|messaggio originale|oorspronkelijk bericht|исходное сообщение|原始邮件|原始郵件|回复的原邮件|元のメッセージ|원본 메시지)[-_ ]{2,40}$/i;
const FORWARDED_MESSAGE =
  /^[-_ ]{0,40}((begin )?forwarded message|weitergeleitete nachricht|message transféré|mensaje reenviado|转发的?邮件信?息?)[-_: ]{0,40}$/i;

const headerLine = (names: string) => new RegExp(`^\\*?(${names}) ?\\*?[:：]`, 'i');
const FROM_LINE = headerLine('from|von|de|da|van|från|fra|od|от|发件人|寄件者|差出人|보낸 ?사람');
const SENT =
  'sent|gesendet|envoyé|enviad[oa]( el| em)?|inviato|verzonden|skickat|sendt|отправлено|发送时间|寄件日期|送信日時|보낸 ?날짜';
const SENT_LINE = headerLine(SENT);
const DATE_LINE = headerLine(`${SENT}|date|datum|fecha|data|дата|日期|时间`);
const SUBJECT_LINE = headerLine(
  'subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|тема|主题|主旨|件名|제목',
);

export const isQuoted = (line: string) => line.startsWith('>') && !line.startsWith('>From ');

export const isForwardMarker = (line: string) => FORWARDED_MESSAGE.test(line);

/** "On Monday, Ann wrote:" and its kin, which wrap; gives how many lines it takes, or 0. */
export function attributionLength(lines: string[], start: number): number {
  const first = lines[start] ?? '';
  const mayWrap = ATTRIBUTION_OPENING.test(first) || first.endsWith('<');
  let text = '';
  for (let taken = 1; taken <= (mayWrap ? MAX_WRAPPED_LINES : 1); taken++) {
    const line = lines[start + taken - 1];
    if (!line) break;
    text += ` ${line}`;
    if (text.length > MAX_MARKER_LENGTH) break;
    if (!/([:：]|wrote ?-+)$/.test(text)) continue;
    const isDated = DATE_OR_TIME.test(text);
    const isAddressed = ADDRESS.test(text);
    if (WROTE.test(text) ? isDated || isAddressed : isDated && />[:：]$/.test(text)) return taken;
  }
  return 0;
}

/** Outlook's way: a rule or a copy of the headers, and all below it is the earlier mail. */
export function opensCopiedMail(lines: string[], start: number): boolean {
  const line = lines[start] ?? '';
  if (ORIGINAL_MESSAGE.test(line)) return true;
  if (![FROM_LINE, DATE_LINE, SUBJECT_LINE].some((header) => header.test(line))) return false;
  const block = lines.slice(start, start + 9);
  const has = (header: RegExp) => block.some((candidate) => header.test(candidate));
  // A booking has a From, a To and a Date too, but no Subject or Sent.
  return has(FROM_LINE) && has(DATE_LINE) && (has(SUBJECT_LINE) || has(SENT_LINE));
}
