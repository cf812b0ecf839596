- id: eng-02-01
  difficulty: easy
  text: 'Which tense is used in ‘The farmers have been harvesting since dawn’?'
  options: ['Future perfect continuous', 'Present continuous', 'Present perfect continuous', 'Past perfect continuous']
  answer: C
  explanation: '‘Have been’ with an -ing form shows an action that began earlier and is still going on.'

- id: eng-02-02
  difficulty: easy
  text: 'Fill in the blank: Listen! Someone ___ at the gate right now.'
  options: ['has knocked', 'is knocking', 'was knocking', 'had knocked']
  answer: B
  explanation: '‘Right now’ shows an action in progress as we speak, so the present continuous is needed.'

- id: eng-02-03
  difficulty: easy
  text: 'Fill in the blank: Did your sister ___ the letter?'
  options: ['posting', 'posted', 'posts', 'post']
  answer: D
  explanation: '‘Did’ already carries the past tense, so the main verb stays in its base form.'

- id: eng-02-04
  difficulty: easy
  text: 'Fill in the blank: My uncle ___ to Sylhet three years ago.'
  options: ['moved', 'is moving', 'has moved', 'moves']
  answer: A
  explanation: '‘Ago’ names a finished past time, which takes the simple past and never the present perfect.'

- id: eng-02-05
  difficulty: medium
  text: 'Which sentence is correct?'
  options: ['I have been knowing her for years.', 'I have known her for years.', 'I am knowing her for years.', 'I know her since years.']
  answer: B
  explanation: '‘Know’ is a state verb and is not used in continuous tenses. A state lasting up to now takes the present perfect.'

- id: eng-02-06
  difficulty: medium
  text: 'Fill in the blank: By next June, they ___ the new bridge.'
  options: ['will have finished', 'have been finishing', 'had finished', 'have finished']
  answer: A
  explanation: 'An action complete before a future time takes the future perfect.'

- id: eng-02-07
  difficulty: medium
  text: 'Fill in the blank: We will set out as soon as the fog ___.'
  options: ['lifted', 'would lift', 'lifts', 'will lift']
  answer: C
  explanation: 'A time clause about the future uses the simple present, not ‘will’.'

- id: eng-02-08
  difficulty: medium
  text: 'Fill in the blank: The road is wet everywhere. It ___ last night.'
  options: ['must be raining', 'will have to rain', 'should be raining', 'must have rained']
  answer: D
  explanation: '‘Must have’ with a past participle states a firm conclusion about the past.'

- id: eng-02-09
  difficulty: medium
  text: |-
    Check the grammar of each sentence.
    i. She let me to use her pen.
    ii. She made me rewrite the essay.
    iii. She allowed me to leave early.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: C
  explanation: '‘Let’ and ‘make’ take an infinitive without ‘to’, while ‘allow’ needs ‘to’.'

- id: eng-02-10
  difficulty: hard
  text: 'Fill in the blank: If he had taken the medicine last night, he ___ well now.'
  options: ['will be', 'had been', 'would be', 'will have been']
  answer: C
  explanation: 'An unreal past condition with a present result takes ‘would’ and the base form.'
  detail: |-
    ‘Had taken’ shows an unreal condition in the past.
    ‘Now’ puts the result in the present.
    An unreal present result is ‘would’ + base form: would be.

- id: eng-02-11
  difficulty: hard
  text: 'Fill in the blank: ___ the report, she switched off the computer.'
  options: ['Being finished', 'Have finished', 'To be finishing', 'Having finished']
  answer: D
  explanation: 'The perfect participle shows that the subject completed one action before the next.'
  detail: |-
    She finished the report first and switched off afterwards.
    She did the finishing herself, so the form is active.
    The active perfect participle is ‘having’ + past participle.
