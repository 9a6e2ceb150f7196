import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';

interface MailWording {
  /** Both the subject and the text. */
  code: (company: string, code: string) => string;
  unreadSubject: (company: string) => string;
  unreadFooter: string;
}

const WORDINGS: Record<CustomerLanguage, MailWording> = {
  en: {
    code: (company, code) => `${code} is your code for the chat with ${company}`,
    unreadSubject: (company) => `New reply from ${company}`,
    unreadFooter: 'You can answer this e-mail.',
  },
  zh: {
    code: (company, code) => `${code} 是您在 ${company} 在线客服的验证码`,
    unreadSubject: (company) => `${company} 回复了您`,
    unreadFooter: '您可以直接回复此邮件。',
  },
  ja: {
    code: (company, code) => `${company} のチャットの確認コードは ${code} です`,
    unreadSubject: (company) => `${company} から返信が届きました`,
    unreadFooter: 'このメールにそのまま返信できます。',
  },
  ko: {
    code: (company, code) => `${company} 채팅 확인 코드는 ${code}입니다`,
    unreadSubject: (company) => `${company}의 새 답변`,
    unreadFooter: '이 이메일에 바로 답장하실 수 있습니다.',
  },
  es: {
    code: (company, code) => `${code} es tu código para el chat con ${company}`,
    unreadSubject: (company) => `Nueva respuesta de ${company}`,
    unreadFooter: 'Puedes responder a este correo.',
  },
  pt: {
    code: (company, code) => `${code} é o seu código para o chat com ${company}`,
    unreadSubject: (company) => `Nova resposta de ${company}`,
    unreadFooter: 'Você pode responder a este e-mail.',
  },
  fr: {
    code: (company, code) => `${code} est votre code pour le chat avec ${company}`,
    unreadSubject: (company) => `Nouvelle réponse de ${company}`,
    unreadFooter: 'Vous pouvez répondre à cet e-mail.',
  },
  de: {
    code: (company, code) => `${code} ist Ihr Code für den Chat mit ${company}`,
    unreadSubject: (company) => `Neue Antwort von ${company}`,
    unreadFooter: 'Sie können auf diese E-Mail antworten.',
  },
  id: {
    code: (company, code) => `${code} adalah kode Anda untuk obrolan dengan ${company}`,
    unreadSubject: (company) => `Balasan baru dari ${company}`,
    unreadFooter: 'Anda dapat membalas email ini.',
  },
  ar: {
    code: (company, code) => `${code} هو رمزك للدردشة مع ${company}`,
    unreadSubject: (company) => `رد جديد من ${company}`,
    unreadFooter: 'يمكنك الرد على هذه الرسالة.',
  },
};

export const mailWording = (language: string | null | undefined) =>
  WORDINGS[customerLanguageOf(language) ?? 'en'];
