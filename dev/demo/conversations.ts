export interface Conversation {
  kind: 'classifieds' | 'marketplace' | 'mail';
  daysAgo: number;
  title: string;
  part: string;
  /** Without one, it is one of the customers. */
  sender?: { name: string; phone?: string; email?: string };
  /** The buyer and the clerk in turn. */
  lines: string[];
  /** The line that comes with a photo. */
  photoAt?: number;
}

export const conversations: Conversation[] = [
  {
    kind: 'classifieds',
    daysAgo: 5,
    title: 'Engine, compression tested',
    part: 'Engine',
    sender: { name: 'Vadim', phone: '+7 924 555-63-08' },
    lines: [
      'What is the mileage on this engine? Does it come with the alternator and starter?',
      'Just under 120 000 km. The price is for the bare engine, {price}. The rest is sold separately.',
      'Thanks, I will talk to my mechanic.',
      'Of course. He is welcome to come and look at it.',
    ],
  },
  {
    kind: 'mail',
    daysAgo: 3,
    title: 'Invoice for a gearbox',
    part: 'Gearbox',
    sender: { name: 'Sakura Service', email: 'sakura@example.com' },
    lines: [
      'Good morning,\n\nIs article {article} still available? We would pay by transfer.\n\nMarina',
      'Good morning, Marina. It is, at {price}, with 14 days to fit and check it.',
      'Our customer decides on Monday.\n\n> It is, at {price}, with 14 days to fit and check it.',
    ],
  },
  {
    kind: 'marketplace',
    daysAgo: 2,
    title: 'Order 48211',
    part: 'Alternator',
    sender: { name: 'Irina K.' },
    lines: [
      'Hello! When will my order be sent?',
      'Hello! It is packed, and the courier collects it today after four.',
    ],
  },
  {
    kind: 'classifieds',
    daysAgo: 1,
    title: 'Bumper, original paint',
    part: 'Bumper',
    lines: [
      'Are all the mounts whole?',
      'Yes, all of them. There is one scuff underneath that does not show on the car.',
      'Can you send it to Khabarovsk?',
      'Yes, in a crate. It takes about three days.',
    ],
  },
  {
    kind: 'marketplace',
    daysAgo: 0,
    title: 'Order 48377',
    part: 'Door mirror',
    sender: { name: 'Maxim T.' },
    lines: [
      'Mine has a plug with seven pins. Could you check yours before sending?',
    ],
    photoAt: 0,
  },
  {
    kind: 'classifieds',
    daysAgo: 0,
    title: 'Headlight, Koito',
    part: 'Headlight',
    lines: [
      'Hi, is the headlight still for sale?',
      'Hello! Yes, {price}. Could you send a photo of yours, so that I can compare them?',
      'Here it is. If it matches I can come today.',
    ],
    photoAt: 2,
  },
];
