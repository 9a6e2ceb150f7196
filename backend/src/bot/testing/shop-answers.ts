/** A small shop's answers, for tests. */
export const SHOP_ANSWERS = [
  {
    title: 'Refunds',
    questions: [
      'How do I get a refund?',
      'I want my money back',
      'Can I return this for a refund?',
    ],
    answer: 'Send it back within 30 days and we refund you in full.',
  },
  {
    title: 'Order tracking',
    questions: ['Where is my order?', 'Track my package', 'My order has not arrived'],
    answer: 'Follow the tracking link in your confirmation e-mail.',
  },
  {
    title: 'Opening hours',
    questions: ['What are your opening hours?', 'When are you open?', 'Are you open on Sunday?'],
    answer: 'We are open from nine to five, Monday to Saturday.',
  },
  {
    title: 'Passwords',
    questions: ['I forgot my password', 'How do I reset my password?', '忘记密码怎么办'],
    answer: 'Choose "Forgot password" on the sign-in page.',
  },
  {
    title: 'Newsletter',
    questions: ["I don't want the newsletter", 'Unsubscribe me', 'Stop the newsletter'],
    answer: 'Use the link at the foot of any newsletter.',
  },
];
