- id: eng-08-01
  difficulty: easy
  text: 'Which sentence is correct?'
  options: ['She is more taller than I am.', 'She is tallest than I am.', 'She is taller than I am.', 'She is taller from I am.']
  answer: C
  explanation: '‘Taller’ is already comparative, so it takes no ‘more’, and it is followed by ‘than’.'

- id: eng-08-02
  difficulty: easy
  text: 'Fill in the blank: The bird has hurt ___ wing.'
  options: ['it’s', 'its', 'its’', 'it']
  answer: B
  explanation: 'The possessive ‘its’ has no apostrophe. ‘It’s’ means ‘it is’ or ‘it has’.'

- id: eng-08-03
  difficulty: easy
  text: 'Fill in the blank: I bought pens and paper at the ___ shop.'
  options: ['stationerry', 'stationery', 'stationary', 'stationory']
  answer: B
  explanation: '‘Stationery’ means writing materials. ‘Stationary’ means not moving.'

- id: eng-08-04
  difficulty: easy
  text: 'Which sentence is correct?'
  options: ['He gave me some advise.', 'He gave me many advices.', 'He gave me an advice.', 'He gave me some advice.']
  answer: D
  explanation: 'The noun ‘advice’ is uncountable, and ‘advise’ is the verb.'

- id: eng-08-05
  difficulty: medium
  text: 'Which sentence is correct?'
  options: ['Tell me why are you late.', 'Tell me why late are you.', 'Tell me that why you are late.', 'Tell me why you are late.']
  answer: D
  explanation: 'A question inside another sentence takes statement order, with no ‘that’.'

- id: eng-08-06
  difficulty: medium
  text: 'Which sentence is correct?'
  options: ['Though he is old, so he works hard.', 'Though he is old, but he works hard.', 'Despite he is old, he works hard.', 'Though he is old, he works hard.']
  answer: D
  explanation: 'One conjunction is enough to join two clauses, so ‘though’ is not followed by ‘but’ or ‘so’.'

- id: eng-08-07
  difficulty: medium
  text: 'Fill in the blank: Lack of sleep can badly ___ your memory.'
  options: ['affection', 'effect', 'affect', 'effective']
  answer: C
  explanation: '‘Affect’ is the verb meaning influence. ‘Effect’ is usually the noun meaning result.'

- id: eng-08-08
  difficulty: medium
  text: 'Fill in the blank: No sooner had the bell rung ___ the children ran out.'
  options: ['then', 'that', 'when', 'than']
  answer: D
  explanation: '‘Sooner’ is a comparative, so it pairs with ‘than’.'

- id: eng-08-09
  difficulty: medium
  text: |-
    Check the grammar of each sentence.
    i. One of my friends is a nurse.
    ii. She is good at both singing and dancing.
    iii. Let Rafi and me go.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: D
  explanation: '‘One of’ takes a plural noun and a singular verb, ‘both … and’ joins like forms, and ‘let’ takes the object pronoun ‘me’.'

- id: eng-08-10
  difficulty: hard
  text: 'Which sentence is correctly built?'
  options: ['Crossing the field, it began to rain on me.', 'Crossing the field, a snake was seen.', 'Crossing the field, I saw a snake.', 'Crossing the field, my foot was bitten.']
  answer: C
  explanation: 'An opening participle must describe the subject of the main clause, so that subject has to be the person who was crossing.'
  detail: |-
    Ask who was crossing the field: the speaker.
    The main clause must then begin with ‘I’.
    With any other subject the participle is left dangling.

- id: eng-08-11
  difficulty: hard
  text: 'Fill in the blank: The roads of Dhaka are busier than ___.'
  options: ['those of Rangpur', 'that of Rangpur', 'this of Rangpur', 'them of Rangpur']
  answer: A
  explanation: 'Roads must be compared with roads, and the plural ‘roads’ is replaced by ‘those’.'
  detail: |-
    The things compared are the roads of two cities.
    ‘That of’ stands for a singular noun and ‘those of’ for a plural one.
    ‘Roads’ is plural, so: those of Rangpur.
