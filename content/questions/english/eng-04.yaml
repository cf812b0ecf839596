- id: eng-04-01
  difficulty: easy
  text: 'Which noun is uncountable?'
  options: ['chair', 'cupboard', 'bookshelf', 'furniture']
  answer: D
  explanation: '‘Furniture’ names a whole class of things and has no plural. We count it as ‘pieces of furniture’.'

- id: eng-04-02
  difficulty: easy
  text: 'Fill in the blank: Each of the girls ___ a dictionary.'
  options: ['have had', 'have', 'has', 'are having']
  answer: C
  explanation: 'The subject is ‘each’, which is singular, not ‘girls’.'

- id: eng-04-03
  difficulty: easy
  text: 'Fill in the blank: Physics ___ my favourite subject.'
  options: ['were', 'have been', 'are', 'is']
  answer: D
  explanation: 'The name of a subject is singular even when it ends in -s.'

- id: eng-04-04
  difficulty: easy
  text: 'Fill in the blank: How ___ luggage are you carrying?'
  options: ['many', 'much', 'few', 'several']
  answer: B
  explanation: '‘Luggage’ is uncountable, so it takes ‘much’.'

- id: eng-04-05
  difficulty: medium
  text: 'Fill in the blank: The captain, along with his players, ___ arrived.'
  options: ['were', 'have', 'are', 'has']
  answer: D
  explanation: 'A phrase beginning with ‘along with’ does not change the number of the subject, ‘the captain’.'

- id: eng-04-06
  difficulty: medium
  text: 'Fill in the blank: Neither the driver nor the passengers ___ hurt.'
  options: ['has been', 'were', 'is', 'was']
  answer: B
  explanation: 'With ‘neither … nor’, the verb agrees with the nearer subject, here ‘passengers’.'

- id: eng-04-07
  difficulty: medium
  text: 'Fill in the blank: Forty kilometres ___ a long way to walk.'
  options: ['are', 'is', 'have been', 'were']
  answer: B
  explanation: 'A distance thought of as one amount takes a singular verb.'

- id: eng-04-08
  difficulty: medium
  text: 'Fill in the blank: He is lonely because he has ___ friends.'
  options: ['much', 'little', 'few', 'a little']
  answer: C
  explanation: '‘Few’ goes with countable nouns and means ‘hardly any’. ‘Little’ and ‘much’ go with uncountable nouns.'

- id: eng-04-09
  difficulty: medium
  text: |-
    Check the grammar of each sentence.
    i. The cattle are grazing.
    ii. The news is good.
    iii. My scissors are blunt.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: D
  explanation: '‘Cattle’ and ‘scissors’ are always plural, while ‘news’ is uncountable and singular.'

- id: eng-04-10
  difficulty: hard
  text: 'Fill in the blanks: A number of students ___ absent, but the number of empty seats ___ small.'
  options: ['is, are', 'is, is', 'are, are', 'are, is']
  answer: D
  explanation: '‘A number of’ means ‘several’ and is plural. ‘The number of’ names one figure and is singular.'
  detail: |-
    ‘A number of students’ = several students, so: are.
    In ‘the number of empty seats’ the subject is ‘number’, so: is.

- id: eng-04-11
  difficulty: hard
  text: 'Fill in the blank: Many a boatman ___ in this river.'
  options: ['has lost his way', 'have lost their way', 'have lost his way', 'are losing their way']
  answer: A
  explanation: '‘Many a’ is plural in sense but takes a singular noun and a singular verb.'
  detail: |-
    ‘Many a’ is followed by the singular noun ‘boatman’.
    The verb agrees with that noun: has.
    Compare: Many boatmen have lost their way.
