import type { ItemType } from '../../src/domain/records/inboxItem';

/** Hours ago, author, text, and the creator's answer if there is one. */
type Said = [hoursAgo: number, from: string, text: string, answer?: string];

export type DemoThread = { post?: string; type?: ItemType; said: Said[] };
export type DemoAccount = {
  platformKey: 'youtube' | 'bluesky' | 'mastodon';
  handle: string;
  name: string;
  followers: number;
  threads: DemoThread[];
};

export const FRAME_AND_FIELD: DemoAccount[] = [
  {
    platformKey: 'youtube',
    handle: '@frameandfield',
    name: 'Frame & Field',
    followers: 48_210,
    threads: [
      {
        post: 'My $400 light kit',
        said: [
          [
            0.1,
            'Priya Nair',
            'Does the key light’s fan get picked up by your mic? My room is tiny and untreated.',
          ],
          [
            1,
            'Theo Marsh',
            'Tried the bounce card trick. My desk shots look right now.',
          ],
          [
            5,
            'Kenji Sato',
            'How loud is the light’s fan at full power?',
            'About 34 dB at a meter. I film at 40%, where it stays off.',
          ],
          [9, 'Lena Fischer', 'What size softbox do I need for a bedroom?'],
          [14, 'Marco Bianchi', '🔥🔥🔥'],
          [
            26,
            'Aisha Bello',
            'Is the fan on that light quiet enough for voiceover?',
            'Yes, below 60% it never spins up.',
          ],
          [
            31,
            'Tom Okafor',
            'Is a 90 cm softbox the right size for a talking head?',
            '60 cm is plenty if it sits close.',
          ],
          [55, 'Ines Duarte', 'Can you hear the light’s fan on a lav mic?'],
          [70, 'Noor Haddad', 'شرح رائع، شكراً لك', 'Thank you, Noor!'],
          [
            96,
            'Ben Carter',
            'Bought the same kit and it paid for itself in one shoot.',
            'That makes my week, Ben.',
          ],
        ],
      },
      {
        post: 'Overhead rig in 5 steps',
        said: [
          [
            20,
            'Zoe Lang',
            'Which overhead arm is that?',
            'A steel C-stand with a 1 m boom and a 5 kg counterweight.',
          ],
          [60, 'Yuki Mori', 'Will that overhead arm hold a 2 kg camera?'],
          [
            120,
            'Carlos Vega',
            'Step 3 saved me from buying a second tripod.',
            'Glad it helped!',
          ],
          [
            300,
            'Hana Novak',
            'The cable routing tip is so good.',
            'Thanks, Hana. Gaffer tape does the rest.',
          ],
          [
            480,
            'Ravi Shah',
            'Do you sell your LUTs?',
            'They’re free, linked under every video.',
          ],
        ],
      },
    ],
  },
  {
    platformKey: 'bluesky',
    handle: '@frameandfield.test',
    name: 'Frame & Field',
    followers: 8_940,
    threads: [
      {
        post: '24 vs 35 mm at a desk',
        type: 'quote',
        said: [
          [
            2,
            'Ana Ruiz',
            'The clearest explanation of focal length I’ve seen. Sending it to all my students.',
          ],
        ],
      },
      {
        post: 'New video: lighting a 9 m² studio',
        type: 'reply',
        said: [
          [
            7,
            'Femi Adeyemi',
            'What size softbox is that in the thumbnail?',
            'It’s the 60 cm one, about an arm’s length away.',
          ],
          [
            40,
            'Clara Jensen',
            'That before and after is wild.',
            'One light and a white wall!',
          ],
        ],
      },
      {
        type: 'mention',
        said: [
          [
            3,
            'Sam Idowu',
            '@frameandfield.test which arm holds your overhead camera? Mine sags after ten minutes.',
            'A C-stand boom with a counterweight. No sag in two years.',
          ],
        ],
      },
    ],
  },
  {
    platformKey: 'mastodon',
    handle: '@maya@lens.example',
    name: 'Frame & Field',
    followers: 3_690,
    threads: [
      {
        post: 'Recording room tone before every take has saved three edits this month.',
        type: 'reply',
        said: [
          [
            75,
            'Pavel Horak',
            '@maya@lens.example Thirty seconds of silence, the cheapest insurance there is.',
            '@pavelhorak@far.example Exactly.',
          ],
          [
            12,
            'Mira Kovac',
            '@maya@lens.example Started doing this after your last video. Huge difference.',
          ],
        ],
      },
      {
        type: 'dm',
        said: [
          [
            0.4,
            'Jonas Weber',
            'Hi Maya, Lumora would love to sponsor a February video. Do you have a slot?',
          ],
        ],
      },
    ],
  },
];
