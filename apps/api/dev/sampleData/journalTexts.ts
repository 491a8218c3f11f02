// A daily entry joins one opening and one closing. The two lists have coprime lengths, so no
// combination repeats within the sample's history.

export const MORNING_OPENINGS = [
  'Budget review at ten. Someone will question the numbers, and that is their job.',
  'Slept badly. Being tired explains a short temper, but it doesn’t excuse one.',
  'Dad’s appointment is this afternoon. I can drive him and take notes. The results aren’t mine to decide.',
  'Rain again, so the train will be packed. Nobody on it is trying to ruin my morning.',
  'A clear calendar for once. These are the days I waste most easily.',
  'I owe Priya an honest answer about the deadline, and I have been putting it off.',
  'Woke before the alarm and had coffee on the step while the street was still quiet.',
  'Three meetings back to back. I will want to interrupt in all of them.',
  'Nora has a test today and will be impossible at breakfast. She is nine. I am not.',
  'Still no reply about the proposal. Checking more often will not make it come.',
  'My knee is sore, so a walk instead of a run. It still counts.',
  'The list is too long. Two things on it matter.',
  'Seeing Daniel for lunch. He will talk about his promotion, and I would like to be glad for him.',
];

export const MORNING_CLOSINGS = [
  'Today I will listen to the end of the sentence before I answer.',
  'One thing at a time, as if it were the only thing.',
  'The effort is mine. The outcome isn’t.',
  'No complaining today, not even in my head.',
  'Do the hard thing first, before opening the inbox.',
  'When I feel the heat rising: one breath, then decide.',
  'Be useful to one person without mentioning it.',
  'Phone stays in the bag until lunch.',
  'Say the true thing kindly.',
  'If the plan breaks, the new situation is the work.',
  'Notice one thing I would miss if this were the last time.',
];

export const EVENING_OPENINGS = [
  'Snapped at Sam over the dishes. It was never about the dishes. Apologised within the hour, which is progress.',
  'The presentation went fine. I had suffered through it a dozen times in advance for nothing.',
  'Lost forty minutes to the news and felt worse for every one of them.',
  'A driver cut me off and I watched the anger arrive, wait around and leave.',
  'Gave credit to Priya in front of the client. It cost me nothing and I nearly didn’t.',
  'Called Mum and, for once, did nothing else while we talked.',
  'Said yes to something I should have declined, because I wanted to be liked.',
  'The boiler failed. We ate soup in our coats and Nora thought it was an adventure.',
  'Got blunt feedback on the draft. About half of it was right, and that half stung most.',
  'An ordinary day. Work, a walk by the canal, lentils. I would be sorry to lose days like this.',
  'Joined in the gossip at lunch. I wouldn’t have said any of it to his face.',
];

export const EVENING_CLOSINGS = [
  'Tomorrow: pause first.',
  'Grateful for a warm house and people in it.',
  'Nothing more to fix tonight. Sleep.',
  'Most of what I worried about this morning never happened.',
  'I would like to have been slower to judge.',
  'Not a perfect day, but I was awake for it.',
  'What was up to me, I mostly did.',
  'Begin again in the morning.',
  'Less explaining myself, more getting on with it.',
  'Worth remembering the next time this comes round.',
];

export const FREE_ENTRIES = [
  {
    title: 'Expecting difficult people',
    quoteId: '2.1-a',
    body: 'I used to read this as gloomy. Tried it before the residents’ meeting and it had the opposite effect: when Mr Hale started on the parking again I felt almost fond of him. He was right on schedule.',
  },
  {
    title: 'The job I didn’t get',
    quoteId: null,
    body: 'The email came at four. I prepared well, answered honestly and was myself in the room. That was my whole share of it.\n\nI am still disappointed, and I don’t think I have to pretend otherwise. What I can drop is the story that it proves something.',
  },
  {
    title: null,
    quoteId: null,
    body: 'A heron on the canal, perfectly still, while I stood there composing an argument with someone who wasn’t present.',
  },
  {
    title: 'No cabin required',
    quoteId: '4.3-a',
    body: 'Spent the evening looking at cottages I can’t afford, sure that I would be calm there. I would be bringing myself along, though. Sat in the kitchen for ten minutes instead, with the phone in another room.',
  },
  {
    title: 'Clearing Grandad’s shed',
    quoteId: null,
    body: 'Forty years of jars, each with its own size of screw, all labelled. It took us one afternoon.\n\nI expected to find that bleak. Mostly it made me want to go home and play cards with Nora, so I did.',
  },
  {
    title: 'What I learned from whom',
    quoteId: null,
    body: 'From Mum: to feed people first and ask questions afterwards.\nFrom Dad: to return things in better condition than I borrowed them.\nFrom Mrs Okafor: that “I don’t know” is a complete answer.\nFrom Sam: to let a bad mood pass without making it a topic.',
  },
  {
    title: 'Six hours at the airport',
    quoteId: null,
    body: 'The flight was cancelled. That is the whole fact. “Disaster”, “typical” and “ruined” were my own contributions. Read half a book and had a long talk with a retired vet from Porto.',
  },
  {
    title: 'Why I am starting this',
    quoteId: null,
    body: 'I am not unhappy, but I am irritable more often than I want to be, and the people who get the worst of it are the ones I like best. A few lines in the morning and a few at night. Let’s see.',
  },
];

export const PROMPT_ENTRIES = [
  {
    promptSource: { kind: 'principle', id: 'control' },
    promptText: 'What is worrying you, and which part of it is up to you?',
    body: 'The reorganisation. Up to me: doing good work, updating my CV, asking Helen directly. Not up to me: everything I actually think about at 3 a.m.',
  },
  {
    promptSource: { kind: 'episode', id: 'episode-01' },
    promptText: 'Which responsibility came to you without your asking for it?',
    body: 'Looking after Dad’s paperwork. I resented being the one who lives closest. Lately the Thursday visits have become the part of the week I protect.',
  },
  {
    promptSource: { kind: 'principle', id: 'amor_fati' },
    promptText: 'Which setback would you no longer undo?',
    body: 'Failing my second year. I repeated it, sat next to a stranger in statistics, and have now been married to that stranger for twelve years.',
  },
  {
    promptSource: { kind: 'principle', id: 'memento_mori' },
    promptText: 'What are you postponing as if time were unlimited?',
    body: 'Writing to Tomás. Neither of us remembers who stopped replying. Sent two lines just now, before I could polish them.',
  },
] as const;
