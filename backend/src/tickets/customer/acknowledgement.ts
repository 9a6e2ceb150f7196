import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';

/** Each gives the ticket's number, then leads into the link. The translations are model-written. */
const LINES: Record<CustomerLanguage, [received: string, follow: string]> = {
  en: ['We have your request. Its number is {n}.', 'Follow it and reply here:'],
  zh: ['我们已收到您的请求，工单编号为 {n}。', '可在此查看进度并回复：'],
  ja: ['お問い合わせを受け付けました。受付番号は {n} です。', '状況の確認と返信はこちら：'],
  ko: ['문의가 접수되었습니다. 접수 번호는 {n}입니다.', '진행 상황 확인 및 답장:'],
  es: ['Hemos recibido tu solicitud. Su número es {n}.', 'Síguela y responde aquí:'],
  pt: ['Recebemos o seu pedido. O número é {n}.', 'Acompanhe e responda aqui:'],
  fr: ['Nous avons bien reçu votre demande {n}.', 'Suivez-la et répondez ici :'],
  de: ['Wir haben Ihre Anfrage erhalten. Ihre Nummer ist {n}.', 'Hier verfolgen und antworten:'],
  id: ['Permintaan Anda sudah kami terima dengan nomor {n}.', 'Pantau dan balas di sini:'],
  ar: ['استلمنا طلبك، ورقمه {n}.', 'تابعه وأرسل ردك هنا:'],
};

const linesIn = (language: string | null) => LINES[customerLanguageOf(language) ?? 'en'];

export const receivedLine = (language: string | null, number: number) =>
  linesIn(language)[0].replace('{n}', `#${number}`);

export const linkLine = (language: string | null, url: string) => `${linesIn(language)[1]} ${url}`;
