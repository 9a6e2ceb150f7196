import { asksForPerson } from './person-request';

const sentences = (text) => text.split(/\s*[|\n]\s*/).filter(Boolean);

/** Model-written. */
const REQUESTS = sentences(`
  agent | HUMAN!!! | real person please | Can I talk to a human? | i wanna speek to somone | get me a representative
  I'd rather chat with an actual person | is there anyone I can speak to | put me through to your support team
  I don't want a bot, I want a human | let me talk to your manager | connect me with customer service | operater pls
  Could a person look at this? | I need a human being to help me | stop sending me automated replies
  can someone call me | any humans there? | I'd like to be transferred to an agent | hand this over to a person
  is a real person available to help | talk to a huamn | This isn't helping. Live agent. | may I have a word with one of your staff
  I need to reach customer support | Who can I talk to about this? | ممكن تحولني لموظف | حولني للدعم الفني
  Quiero hablar con una persona | pásame con un agente por favor | necesito un asesor | ¿me puede atender un humano? | ablar con un operador
  Quero falar com um atendente | me transfere para um humano | tem alguém aí? | preciso falar com uma pessoa de verdade
  Je veux parler à un conseiller | passez-moi quelqu'un | un humain svp | puis-je être mis en relation avec un agent ?
  Ich möchte mit einem Mitarbeiter sprechen | Verbinden Sie mich mit einem Menschen | Kann ich bitte mit jemandem reden? | Mitarbeiter bitte
  Saya mau bicara dengan manusia | tolong hubungkan ke CS | bisa ngobrol sama admin? | minta operator dong
  转人工 | 我要找人工客服 | 能不能让真人跟我说 | 请帮我转接客服 | 我不想和机器人说话 | 人工
  オペレーターにつないでください | 人と話したいです | 担当者をお願いします | 有人対応を希望します
  상담원 연결해 주세요 | 사람이랑 얘기하고 싶어요 | 직원 바꿔주세요 | 상담사와 통화하고 싶습니다
  أريد التحدث مع موظف | حولني إلى خدمة العملاء | ممكن أكلم شخص حقيقي | أحتاج إنسان يساعدني
  I'd like this handled by a person | a human would be better | hook me up with one of your agents | mándame con un representante
  me bota com um humano | mettez-moi avec un humain | ein Mitarbeiter soll mich anrufen | tolong teruskan ke petugas
  麻烦人工处理一下 | スタッフの方から連絡ください | 담당자 연락 주세요 | خلي موظف يتواصل معي`);

const OTHERS = sentences(`
  I don't need an agent | my travel agent booked it | no need to transfer me to a human | Are you a real person?
  How do I transfer money to someone? | The agent said my refund was approved | I spoke to a representative yesterday
  Can I pick it up in person? | what is the price per person | I need the human resources address | someone stole my card
  I want to talk about my order | Can another person use my account? | my password manager does not fill it in
  No necesito un agente | mi agente de viajes lo reservó | Não preciso de atendente | Je n'ai pas besoin d'un conseiller
  Ich brauche keinen Mitarbeiter | Saya tidak perlu agen | berapa biaya admin | 不用转人工 | 人工智能是什么 | 客服电话是多少
  オペレーターは不要です | 상담원 연결 필요 없어요 | لا أريد التحدث مع موظف
  the funds aren't available yet | Can someone else use my card? | your agent told me I would get a refund | how can I become an agent
  El agente me dijo que puedo cambiarlo | 客服说可以退款`);

it('recognises requests for a person in ten languages', () => {
  expect(REQUESTS.filter((text) => !asksForPerson(text))).toEqual([]);
});

it('is not fooled by refusals, stories or other senses of the words', () => {
  expect(OTHERS.filter(asksForPerson)).toEqual([]);
});
