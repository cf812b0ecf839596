- id: eng-06-01
  difficulty: easy
  text: 'Which word is closest in meaning to ‘rapid’ in ‘The patient made a rapid recovery’?'
  options: ['painful', 'doubtful', 'partial', 'swift']
  answer: D
  explanation: '‘Rapid’ and ‘swift’ both mean happening in a short time.'

- id: eng-06-02
  difficulty: easy
  text: 'Which prefix makes the opposite of ‘legible’?'
  options: ['un-', 'il-', 'dis-', 'im-']
  answer: B
  explanation: 'The negative prefix in- becomes il- before l: illegible.'

- id: eng-06-03
  difficulty: easy
  text: 'Which word does not belong with the others in meaning?'
  options: ['immense', 'tiny', 'huge', 'enormous']
  answer: B
  explanation: '‘Tiny’ means very small, while the others mean very large.'

- id: eng-06-04
  difficulty: easy
  text: 'Which pair are opposites?'
  options: ['begin, commence', 'buy, purchase', 'reply, respond', 'ascend, descend']
  answer: D
  explanation: '‘Ascend’ is to go up and ‘descend’ is to go down. The other pairs are synonyms.'

- id: eng-06-05
  difficulty: medium
  text: 'What does ‘sound’ mean in ‘The lawyer gave us sound advice’?'
  options: ['costly', 'lengthy', 'sensible', 'noisy']
  answer: C
  explanation: 'As an adjective for advice, ‘sound’ means based on good judgement.'

- id: eng-06-06
  difficulty: medium
  text: 'Which word means the same as ‘invaluable’?'
  options: ['worthless', 'needless', 'priceless', 'inexpensive']
  answer: C
  explanation: '‘Invaluable’ means too valuable to be priced. It is not the opposite of ‘valuable’.'

- id: eng-06-07
  difficulty: medium
  text: 'Fill in the blank: Unlike her talkative brother, Nila is ___.'
  options: ['loquacious', 'taciturn', 'garrulous', 'voluble']
  answer: B
  explanation: '‘Unlike’ calls for an opposite, and ‘taciturn’ means saying little. The other words all mean talkative.'

- id: eng-06-08
  difficulty: medium
  text: 'A person who can use both hands equally well is ___.'
  options: ['ambivalent', 'ambidextrous', 'amphibious', 'ambiguous']
  answer: B
  explanation: '‘Ambi-’ means both and ‘dexter’ means right-handed or skilful.'

- id: eng-06-09
  difficulty: medium
  text: |-
    i. ‘Famous’ and ‘infamous’ are synonyms.
    ii. ‘Flammable’ and ‘inflammable’ are synonyms.
    iii. ‘Visible’ and ‘invisible’ are antonyms.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: C
  explanation: '‘Infamous’ means known for something bad, so it cannot stand for ‘famous’. The in- of ‘inflammable’ is not negative.'

- id: eng-06-10
  difficulty: hard
  text: 'Complete the analogy: MITIGATE is to AGGRAVATE as PRAISE is to ___.'
  options: ['censure', 'applaud', 'censor', 'commend']
  answer: A
  explanation: 'Both pairs are opposites: to censure is to criticise severely.'
  detail: |-
    ‘Mitigate’ is to make less bad and ‘aggravate’ is to make worse.
    So the opposite of ‘praise’ is needed.
    ‘Censure’ means blame, while ‘censor’ means cut out parts of a work.

- id: eng-06-11
  difficulty: hard
  text: 'Fill in the blank: A judge must be ___: she should gain nothing from either side winning.'
  options: ['discontented', 'dissatisfied', 'uninteresting', 'disinterested']
  answer: D
  explanation: '‘Disinterested’ means having no personal stake, and so impartial.'
  detail: |-
    The second clause defines the word: she has nothing to gain.
    One meaning of ‘interest’ is a personal stake.
    A person without such a stake is disinterested.
