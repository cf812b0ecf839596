- id: bio2-10-01
  difficulty: easy
  text: 'কোনটি দেহের প্রথম প্রতিরক্ষা স্তরের অংশ?'
  options: ['ত্বক', 'জ্বর', 'স্মৃতিকোষ', 'প্রদাহ']
  answer: A
  explanation: 'প্রথম স্তর জীবাণুকে ঢুকতেই দেয় না; বাকিগুলো কাজ করে জীবাণু ঢোকার পর।'
  en:
    text: 'Which belongs to the body’s first line of defence?'
    options: ['Skin', 'Fever', 'Memory cells', 'Inflammation']
    explanation: 'The first line keeps germs out; the others act after germs get in.'

- id: bio2-10-02
  difficulty: easy
  text: 'BCG টিকা কোন রোগ প্রতিরোধে দেওয়া হয়?'
  options: ['পোলিও', 'যক্ষ্মা', 'ডিপথেরিয়া', 'হাম']
  answer: B
  explanation: 'এতে যক্ষ্মার জীবাণুর নিকটাত্মীয় Mycobacterium bovis দুর্বল করে দেওয়া থাকে।'
  en:
    text: 'The BCG vaccine is given against which disease?'
    options: ['Poliomyelitis', 'Tuberculosis', 'Diphtheria', 'Measles']
    explanation: 'It holds weakened Mycobacterium bovis, a close relative of the tuberculosis germ.'

- id: bio2-10-03
  difficulty: easy
  text: 'T লিম্ফোসাইট কোথায় পরিপক্ব হয়?'
  options: ['টনসিলে', 'থাইমাসে', 'থাইরয়েডে', 'প্লীহায়']
  answer: B
  explanation: 'অস্থিমজ্জায় জন্মে এরা থাইমাসে আপন-পর চিনতে শেখে; T এসেছে থাইমাস থেকে।'
  en:
    text: 'Where do T lymphocytes mature?'
    options: ['Tonsils', 'Thymus', 'Thyroid', 'Spleen']
    explanation: 'Born in the marrow, they learn self from non-self in the thymus, hence the T.'

- id: bio2-10-04
  difficulty: easy
  text: 'একটি IgG অণুতে কয়টি পলিপেপটাইড শিকল থাকে?'
  options: ['2', '3', '4', '6']
  answer: C
  explanation: 'দুটি ভারী ও দুটি হালকা শিকল ডাইসালফাইড বন্ধনে জুড়ে Y আকৃতি গড়ে।'
  en:
    text: 'How many polypeptide chains does an IgG molecule have?'
    explanation: 'Two heavy and two light chains, joined by disulphide bonds, form a Y.'

- id: bio2-10-05
  difficulty: medium
  text: 'কোন অ্যান্টিবডি অমরা পার হয়ে ভ্রূণে যায়?'
  options: ['IgM', 'IgA', 'IgE', 'IgG']
  answer: D
  explanation: 'অমরায় কেবল IgG বহনের গ্রাহক আছে; এটি নবজাতককে প্রথম কয়েক মাস রক্ষা করে।'
  en:
    text: 'Which antibody crosses the placenta?'
    explanation: 'The placenta has carriers only for IgG, which protects the newborn for its first months.'

- id: bio2-10-06
  difficulty: medium
  text: 'মানুষের শালদুধে কোন অ্যান্টিবডি সবচেয়ে বেশি থাকে?'
  options: ['IgA', 'IgE', 'IgD', 'IgG']
  answer: A
  explanation: 'IgA ক্ষরণের অ্যান্টিবডি; এটি শিশুর অন্ত্রের গায়ে জীবাণু লাগতে দেয় না।'
  en:
    text: 'Which antibody is most plentiful in human colostrum?'
    explanation: 'IgA is the antibody of secretions; it stops germs sticking to the baby’s gut.'

- id: bio2-10-07
  difficulty: medium
  text: 'সাপে কাটা রোগীকে অ্যান্টিভেনম দিলে কোন ধরনের অনাক্রম্যতা হয়?'
  options: ['কৃত্রিম নিষ্ক্রিয়', 'প্রাকৃতিক সক্রিয়', 'প্রাকৃতিক নিষ্ক্রিয়', 'কৃত্রিম সক্রিয়']
  answer: A
  explanation: 'অ্যান্টিবডি বাইরে থেকে তৈরি অবস্থায় দেওয়া হয়, রোগীর দেহ নিজে বানায় না।'
  en:
    text: 'What kind of immunity does antivenom give?'
    options: ['Artificial passive', 'Natural active', 'Natural passive', 'Artificial active']
    explanation: 'Ready-made antibodies are injected; the patient’s body does not make them.'

- id: bio2-10-08
  difficulty: medium
  text: |-
    সহজাত প্রতিরক্ষা:
    i. জন্ম থেকেই থাকে
    ii. দ্রুত কাজ করে
    iii. প্রতিটি জীবাণুর জন্য আলাদা অ্যান্টিবডি বানায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সহজাত প্রতিরক্ষা অনির্দিষ্ট; নির্দিষ্ট অ্যান্টিবডি বানায় অর্জিত প্রতিরক্ষা।'
  en:
    text: |-
      Innate defence:
      i. Is present from birth
      ii. Acts quickly
      iii. Makes a separate antibody for each germ
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Innate defence is non-specific; specific antibodies belong to acquired immunity.'

- id: bio2-10-09
  difficulty: medium
  text: 'ধনুষ্টংকারের টিকা কোন ধরনের?'
  options: ['জীবন্ত দুর্বলকৃত', 'mRNA', 'মৃত ভাইরাস', 'টক্সয়েড']
  answer: D
  explanation: 'রোগটি হয় বিষ থেকে, তাই নিষ্ক্রিয় করা বিষ দিয়েই দেহকে চেনানো হয়।'
  en:
    text: 'What kind of vaccine is the tetanus vaccine?'
    options: ['Live attenuated', 'mRNA', 'Killed virus', 'Toxoid']
    explanation: 'The toxin causes the disease, so the body is trained with inactivated toxin.'

- id: bio2-10-10
  difficulty: hard
  text: 'চিত্রে দুবার অ্যান্টিজেন ঢোকার (1 ও 2) পর রক্তে অ্যান্টিবডির মাত্রা দেখানো হয়েছে। দ্বিতীয় সাড়াটি এমন কেন?'
  options: ['নতুন অ্যান্টিজেন, স্মৃতিকোষ ছিল না', 'একই অ্যান্টিজেন, স্মৃতিকোষ ছিল না', 'একই অ্যান্টিজেন, স্মৃতিকোষ ছিল', 'নতুন অ্যান্টিজেন, নিউট্রোফিল বেশি ছিল']
  answer: C
  explanation: 'প্রথমবার তৈরি স্মৃতিকোষ চেনা অ্যান্টিজেন পেলেই দ্রুত বহু প্লাজমা কোষ বানায়।'
  detail: |-
    দ্বিতীয় সাড়া দ্রুততর ও অনেক উঁচু।
    নতুন অ্যান্টিজেন বা স্মৃতিকোষ ছাড়া সাড়া প্রথমটির মতোই হতো।
  figure: bio2-10-10.svg
  en:
    text: 'The graph shows antibody levels after two exposures (1 and 2) to antigen. What explains the second response?'
    options: ['New antigen, no memory cells', 'Same antigen, no memory cells', 'Same antigen, memory cells present', 'New antigen, more neutrophils present']
    explanation: 'Memory cells from the first exposure quickly form many plasma cells on meeting the same antigen.'
    detail: |-
      The second response is faster and far higher.
      A new antigen, or no memory, would give one like the first.

- id: bio2-10-11
  difficulty: hard
  text: 'HIV-তে অ্যান্টিবডিনির্ভর ও কোষনির্ভর দুই প্রতিরক্ষাই ভেঙে পড়ে কেন?'
  options: ['লোহিত কণিকা ধ্বংস হয়', 'সব নিউট্রোফিল ধ্বংস হয়', 'অণুচক্রিকা ধ্বংস হয়', 'সহায়ক T কোষ ধ্বংস হয়']
  answer: D
  explanation: 'সহায়ক T কোষের সংকেতেই B কোষ ও ঘাতক T কোষ পুরোপুরি সক্রিয় হয়।'
  detail: |-
    HIV, CD4 গ্রাহক দিয়ে সহায়ক T কোষে ঢোকে।
    এরা কমলে সাইটোকাইন কমে।
    ফলে B কোষ ও ঘাতক T কোষ দুটিই দুর্বল হয়।
  en:
    text: 'Why does HIV wreck both antibody and cell-mediated immunity?'
    options: ['It destroys red blood cells', 'It destroys all the neutrophils', 'It destroys the blood platelets', 'It destroys helper T cells']
    explanation: 'B cells and killer T cells both need signals from helper T cells to act fully.'
    detail: |-
      HIV enters helper T cells by the CD4 receptor.
      As they dwindle, cytokines fall.
      So both B cells and killer T cells weaken.
