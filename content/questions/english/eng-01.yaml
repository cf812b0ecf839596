- id: eng-01-01
  difficulty: easy
  text: 'Which of these is an abstract noun?'
  options: ['honesty', 'honestly', 'honest', 'dishonest']
  answer: A
  explanation: '‘Honesty’ names a quality that cannot be seen or touched. ‘Honest’ and ‘dishonest’ are adjectives, and ‘honestly’ is an adverb.'

- id: eng-01-02
  difficulty: easy
  text: 'Which word is a collective noun in ‘A flock of ducks crossed the muddy road’?'
  options: ['road', 'muddy', 'ducks', 'flock']
  answer: D
  explanation: 'A collective noun names a group taken as one whole, and ‘flock’ names the whole group of ducks.'

- id: eng-01-03
  difficulty: easy
  text: 'Which of these words is an adjective?'
  options: ['wisely', 'quickly', 'rarely', 'cowardly']
  answer: D
  explanation: 'Adding -ly to a noun such as ‘coward’ makes an adjective. Adding it to an adjective such as ‘quick’ makes an adverb.'

- id: eng-01-04
  difficulty: easy
  text: 'What is the verb form of ‘strong’?'
  options: ['strength', 'strongly', 'strengthen', 'strongest']
  answer: C
  explanation: 'The suffix -en makes a verb meaning ‘make or become’: strength, strengthen.'

- id: eng-01-05
  difficulty: medium
  text: 'In which sentence is the -ing word a gerund?'
  options: ['Rowing keeps him fit.', 'He is rowing a boat.', 'Smiling, she left us.', 'I saw a crying child.']
  answer: A
  explanation: 'A gerund does the work of a noun. ‘Rowing’ is the subject of ‘keeps’, while the other -ing words are participles.'

- id: eng-01-06
  difficulty: medium
  text: 'What kind of pronoun is ‘herself’ in ‘Mitu cut herself while slicing mangoes’?'
  options: ['Relative', 'Reflexive', 'Emphatic', 'Reciprocal']
  answer: B
  explanation: '‘Herself’ is the object of ‘cut’ and points back to the subject. An emphatic pronoun could be dropped without changing the meaning.'

- id: eng-01-07
  difficulty: medium
  text: 'In which sentence is the verb intransitive?'
  options: ['We grow jute here.', 'The baby slept soundly.', 'The boy flew a kite.', 'She rang the bell twice.']
  answer: B
  explanation: 'An intransitive verb takes no object. ‘Soundly’ only tells how the baby slept.'

- id: eng-01-08
  difficulty: medium
  text: 'Fill in the blank: The soup tastes ___.'
  options: ['deliciously', 'deliciousness', 'delicious', 'more deliciously']
  answer: C
  explanation: '‘Taste’ is a linking verb here, so it takes an adjective that describes the subject.'

- id: eng-01-09
  difficulty: medium
  text: |-
    i. ‘Gold’ is a material noun.
    ii. ‘Although’ is a preposition.
    iii. ‘Alas’ is an interjection.
    Which are correct?
  options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
  answer: B
  explanation: '‘Although’ joins two clauses, so it is a conjunction. ‘Gold’ names a substance and ‘alas’ expresses a sudden feeling.'

- id: eng-01-10
  difficulty: hard
  text: 'What kind of clause is ‘where the key was’ in ‘Nobody knew where the key was’?'
  options: ['Principal clause', 'Adjective clause', 'Adverb clause', 'Noun clause']
  answer: D
  explanation: 'The clause is the object of ‘knew’, and being an object is the work of a noun.'
  detail: |-
    Ask: nobody knew what? The clause is the answer.
    It can be replaced by ‘it’: Nobody knew it.
    So it is a noun clause, even though it begins with ‘where’.

- id: eng-01-11
  difficulty: hard
  text: 'Which sentence has a cognate object?'
  options: ['She dreamed a strange dream.', 'She bought herself a pen.', 'She told me a strange story.', 'She painted the door green.']
  answer: A
  explanation: 'A cognate object repeats the meaning of its verb, as ‘dream’ repeats ‘dreamed’.'
  detail: |-
    Find each verb and its object.
    A story, a door and a pen are different in meaning from their verbs.
    Only ‘dreamed a dream’ names the action again as a noun.
