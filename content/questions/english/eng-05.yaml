- id: eng-05-01
  difficulty: easy
  text: 'Which sentence is in the passive voice?'
  options: ['The nets were old.', 'The men were mending nets.', 'The nets were mended.', 'The men have mended nets.']
  answer: C
  explanation: 'The passive is a form of ‘be’ followed by a past participle.'

- id: eng-05-02
  difficulty: easy
  text: 'Choose the right tag: Your brother can swim, ___?'
  options: ['can he', 'doesn’t he', 'can’t he', 'isn’t he']
  answer: C
  explanation: 'A positive statement takes a negative tag with the same auxiliary.'

- id: eng-05-03
  difficulty: easy
  text: 'Which is a complex sentence?'
  options: ['I stayed in because it rained.', 'It rained, so I stayed in.', 'It rained and I stayed in.', 'I stayed in because of the rain.']
  answer: A
  explanation: 'A complex sentence has a subordinate clause, here ‘because it rained’. ‘Because of the rain’ is only a phrase.'

- id: eng-05-04
  difficulty: easy
  text: 'Change into an assertive sentence: How calm the river is!'
  options: ['The river is very calm.', 'The river is hardly calm.', 'The river was very calm.', 'The river is not calm.']
  answer: A
  explanation: '‘How’ in an exclamation shows a high degree, so it becomes ‘very’ and the tense stays the same.'

- id: eng-05-05
  difficulty: medium
  text: 'Keep the meaning and make it negative: Only Sumi can solve it.'
  options: ['None but Sumi can solve it.', 'All but Sumi can solve it.', 'Not only Sumi can solve it.', 'Even Sumi cannot solve it.']
  answer: A
  explanation: '‘Only’ before a person becomes ‘none but’.'

- id: eng-05-06
  difficulty: medium
  text: 'Which means the same as ‘The box is too heavy for me to lift’?'
  options: ['It is so heavy that I cannot lift it.', 'It is so heavy that I can lift it.', 'It is heavy, and yet I can lift it.', 'It is not so heavy that I cannot lift it.']
  answer: A
  explanation: '‘Too … to’ has a negative sense, so it becomes ‘so … that … cannot’.'

- id: eng-05-07
  difficulty: medium
  text: 'Which means the same as ‘Unless you hurry, you will miss the bus’?'
  options: ['Though you hurry, you will miss the bus.', 'If you hurry, you will miss the bus.', 'Hurry, and you will miss the bus.', 'Hurry, or you will miss the bus.']
  answer: D
  explanation: '‘Unless’ means ‘if not’, and ‘or’ gives the result of not obeying.'

- id: eng-05-08
  difficulty: medium
  text: 'Choose the right tag: She hardly ever complains, ___?'
  options: ['does she', 'doesn’t she', 'is she', 'hasn’t she']
  answer: A
  explanation: '‘Hardly’ makes the statement negative, so the tag is positive.'

- id: eng-05-09
  difficulty: medium
  text: |-
    i. An intransitive verb such as ‘arrive’ has no passive.
    ii. A reported question keeps its question mark.
    iii. A compound sentence has at least two main clauses.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: B
  explanation: 'A reported question becomes a statement and ends with a full stop. The passive needs an object, and a compound sentence joins main clauses.'

- id: eng-05-10
  difficulty: hard
  text: 'Which means the same as ‘Very few fruits are as sweet as the mango’?'
  options: ['Most fruits are sweeter than the mango.', 'The mango is the sweetest of all fruits.', 'The mango is one of the sweetest fruits.', 'No other fruit is as sweet as the mango.']
  answer: C
  explanation: '‘Very few’ allows that some fruits are equally sweet, so the mango is only one of the sweetest.'
  detail: |-
    ‘No other … as’ matches ‘the sweetest’.
    ‘Very few … as’ matches ‘one of the sweetest’.
    The sentence uses ‘very few’, so the second pattern applies.

- id: eng-05-11
  difficulty: hard
  text: 'Change into the passive: Who broke the lock?'
  options: ['Who was broken by the lock?', 'By whom the lock was broken?', 'By whom was the lock broken?', 'By whom is the lock broken?']
  answer: C
  explanation: '‘Who’ becomes ‘by whom’, and the question keeps its auxiliary before the subject.'
  detail: |-
    ‘Broke’ is simple past, so the passive is ‘was broken’.
    ‘Who’ becomes ‘by whom’.
    In a question ‘was’ comes before ‘the lock’.
