- id: eng-07-01
  difficulty: easy
  text: 'Complete the proverb: A stitch in time saves ___.'
  options: ['ten', 'nine', 'six', 'five']
  answer: B
  explanation: 'The proverb says that mending a small tear now saves many stitches later.'

- id: eng-07-02
  difficulty: easy
  text: 'Fill in the blank: The plane ___ from the runway at noon.'
  options: ['took over', 'took in', 'took off', 'took after']
  answer: C
  explanation: 'An aircraft ‘takes off’ when it leaves the ground.'

- id: eng-07-03
  difficulty: easy
  text: 'Fill in the blank: If you do not know a word, ___ in a dictionary.'
  options: ['look it on', 'look it out', 'look it after', 'look it up']
  answer: D
  explanation: 'To ‘look up’ a word is to search for it in a reference book.'

- id: eng-07-04
  difficulty: easy
  text: 'Complete the expression: The two friends stayed together through thick and ___.'
  options: ['fat', 'slim', 'deep', 'thin']
  answer: D
  explanation: '‘Through thick and thin’ means in good times and bad.'

- id: eng-07-05
  difficulty: medium
  text: 'Which proverb warns against judging by appearance?'
  options: ['All that glitters is not gold.', 'Rome was not built in a day.', 'Too many cooks spoil the broth.', 'Make hay while the sun shines.']
  answer: A
  explanation: 'A thing may shine like gold and still be worthless.'

- id: eng-07-06
  difficulty: medium
  text: 'Fill in the blank: We have ___ sugar, so please buy some.'
  options: ['run out of', 'run up against', 'run away with', 'run over']
  answer: A
  explanation: 'To ‘run out of’ something is to have none left.'

- id: eng-07-07
  difficulty: medium
  text: 'Tuhin failed the test and keeps regretting it, though nothing can be changed. He is ___.'
  options: ['sitting on the fence', 'beating about the bush', 'crying over spilt milk', 'burning the midnight oil']
  answer: C
  explanation: 'Spilt milk cannot be gathered again, so the idiom means grieving uselessly over the past.'

- id: eng-07-08
  difficulty: medium
  text: 'Fill in the blank: Cholera ___ in the camp after the flood.'
  options: ['broke out', 'broke up', 'broke into', 'broke off']
  answer: A
  explanation: 'A disease, fire or war ‘breaks out’ when it starts suddenly.'

- id: eng-07-09
  difficulty: medium
  text: |-
    i. ‘By and large’ means ‘on the whole’.
    ii. ‘Now and then’ means ‘occasionally’.
    iii. ‘For good’ means ‘for a short time’.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: A
  explanation: '‘For good’ means permanently, as in ‘He left the town for good’.'

- id: eng-07-10
  difficulty: hard
  text: 'What is a ‘Pyrrhic victory’?'
  options: ['A win gained without a fight', 'A win that costs too much', 'A win gained by cheating', 'A win that nobody expected']
  answer: B
  explanation: 'It is a victory whose losses are so heavy that it is hardly better than defeat.'
  detail: |-
    King Pyrrhus beat the Romans but lost much of his army in doing so.
    His name now marks any success that ruins the winner.

- id: eng-07-11
  difficulty: hard
  text: 'A trader offers ‘Hobson’s choice’. What does the buyer get?'
  options: ['No real choice', 'The best of many', 'A free second try', 'Two equal bargains']
  answer: A
  explanation: '‘Hobson’s choice’ means taking what is offered or nothing at all.'
  detail: |-
    Hobson hired out horses, and each customer had to take the one nearest the door.
    The only other course was to go without, so the choice was not real.
