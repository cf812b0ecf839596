- id: eng-03-01
  difficulty: easy
  text: 'Fill in the blank: The fair opens ___ Friday morning.'
  options: ['on', 'in', 'at', 'to']
  answer: A
  explanation: 'A named day takes ‘on’, even when a part of that day is added.'

- id: eng-03-02
  difficulty: easy
  text: 'Fill in the blank: She has lived in Barishal ___ 2015.'
  options: ['by', 'since', 'at', 'for']
  answer: B
  explanation: '‘Since’ marks the starting point of something that continues. ‘For’ needs a length of time.'

- id: eng-03-03
  difficulty: easy
  text: 'Fill in the blank: He sliced the guava ___ a knife.'
  options: ['by', 'with', 'of', 'from']
  answer: B
  explanation: '‘With’ introduces the tool, while ‘by’ introduces the doer.'

- id: eng-03-04
  difficulty: easy
  text: 'Fill in the blank: There is no secret ___ the two sisters.'
  options: ['along', 'among', 'between', 'through']
  answer: C
  explanation: '‘Between’ relates two people or things to each other.'

- id: eng-03-05
  difficulty: medium
  text: 'Fill in the blank: ___ Bangla, she speaks Hindi and Arabic.'
  options: ['Despite', 'Among', 'Besides', 'Beside']
  answer: C
  explanation: '‘Besides’ means ‘in addition to’. ‘Beside’ means ‘next to’.'

- id: eng-03-06
  difficulty: medium
  text: 'Fill in the blank: Hand in the form ___ Sunday at the latest.'
  options: ['until', 'by', 'since', 'within']
  answer: B
  explanation: '‘By’ sets a deadline for a single act. ‘Until’ is for something that continues, and ‘within’ needs a period.'

- id: eng-03-07
  difficulty: medium
  text: 'Which sentence is correct?'
  options: ['We discussed of the plan.', 'We discussed the plan.', 'We discussed about the plan.', 'We discussed on the plan.']
  answer: B
  explanation: '‘Discuss’ takes a direct object with no preposition.'

- id: eng-03-08
  difficulty: medium
  text: 'Fill in the blank: The match went on ___ the heavy rain.'
  options: ['although', 'in spite', 'despite of', 'despite']
  answer: D
  explanation: '‘Despite’ takes a noun directly. ‘In spite’ needs ‘of’, and ‘although’ needs a clause.'

- id: eng-03-09
  difficulty: medium
  text: |-
    Check the grammar of each sentence.
    i. He came on foot.
    ii. He came by bus.
    iii. He reached to the station.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: A
  explanation: 'We say ‘on foot’ and ‘by bus’, but ‘reach’ takes a place as its direct object, without ‘to’.'

- id: eng-03-10
  difficulty: hard
  text: 'Fill in the blanks: I agree ___ you, but I cannot agree ___ pay so much.'
  options: ['with, to', 'on, for', 'with, on', 'to, with']
  answer: A
  explanation: 'We agree with a person and agree to do something.'
  detail: |-
    The first blank comes before a person whose opinion is shared: agree with.
    The second comes before the base verb ‘pay’: agree to.

- id: eng-03-11
  difficulty: hard
  text: 'Fill in the blanks: The clerk is answerable ___ the manager ___ any missing file.'
  options: ['to, for', 'with, of', 'to, with', 'for, to']
  answer: A
  explanation: 'One is answerable to a person for a thing.'
  detail: |-
    The manager is the person who can demand an answer: to.
    The missing file is the matter to be explained: for.
