format: 1
id: mateo-ashworth
title: My tummy keeps playing up
specialty: Primary care
difficulty: 1
presentation: change-in-bowel-habit
hintPool: 3

patient: {name: Mateo Ashworth, age: 29, sex: male, manner: anxious}
setting: GP surgery, 17:40
briefing: Booked the last appointment of the day to talk about his bowels. He looks well, and apologises twice before sitting down.
vitals: {heartRate: 76, bloodPressure: 122/76, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

topics:
  pain-and-stool:
    name: Pain and opening the bowels
    examples: [Is the pain relieved by opening your bowels?, Does the pain get better after a poo?, Does going to the toilet ease the pain?]
  night-stools:
    name: Opening the bowels at night
    examples: [Do you have to get up at night to open your bowels?, Do you get diarrhoea during the night?, Any nocturnal symptoms?]

symptoms:
  bowel-habit:
    answer: My bowels are all over the place. I never know what they'll do. | They're just not reliable any more.
    onset: About two years, on and off. | Two years or so.
    onset-speed: It started with a bang, and then never quite settled. | Suddenly at first, then it lingered.
    trigger: It began after a bout of food poisoning at a festival. Everyone else got better. | It followed food poisoning.
    character: It swings between loose for a few days and then hard little pellets. | Loose, then pellets.
    severity: On a bad day I go four times before lunch. It's more embarrassing than anything. | Up to four times on bad days.
    timing: Two or three days a week, mostly in the mornings. It's never woken me. | In the daytime. It's never woken me.
    progression: It's no worse overall. I have good months and bad months. | Up and down, but about the same.
    aggravating: Deadlines, definitely. And onions, beans and too much coffee. | Deadlines, and some foods.
    relieving: It nearly vanished when I had a fortnight off, away from deadlines. | A break from deadlines.
    meal-related: A big or rushed meal can set it off, especially with onions. Bread seems fine. | Some meals do it.
    treatments-tried: I tried bran, which made it worse, and some expensive probiotics. | Bran and probiotics.
    previous-episodes: I used to get a nervous tummy before exams, but nothing like this. | Only before exams.
  abdominal-pain:
    answer: I get cramps low down, a couple of days a week. They ease as soon as I've been to the toilet. | Cramps, which ease as soon as I've been.
    onset: The same two years. | About two years.
    site: Low down. Sometimes left, sometimes the middle. It moves about. | It varies.
    character: Griping, like trapped wind. | Crampy.
    severity: Five out of ten at worst. | Up to five.
    timing: Two or three days a week, for an hour or so. | A few days each week.
    relieving: Having a poo, or passing wind. | Going to the toilet.
    aggravating: Being wound up, or a big meal. | Tension and large meals.
  diarrhoea:
    answer: I get loose days, three or four times in a morning. Then it swings to pellets. | Loose some days, and pellets on others.
    onset: Two years. | About two years.
    timing: A couple of days a week, in the daytime. | Mornings, mostly.
  constipation:
    answer: Some days I only pass pellets, and feel I haven't finished. Then it goes loose again. | Pellets, for a few days at a time.
    onset: Two years, on and off. | As long as the rest.
  stool-appearance:
    answer: It's brown, and anything from mush to pellets. Sometimes there's a bit of clear mucus. | Mush or pellets, with a little mucus.
    onset: About two years. | Since this began.
  bloating:
    answer: I'm flat in the morning, and by evening I have to undo my belt. | I undo my belt most evenings.
    onset: Two years. | All along.
    relieving: It's gone again by morning. | A night's rest.
  anxiety:
    answer: I'm a worrier. I always have been. I don't get panic attacks. | I do worry a lot.
    onset: Since school, really. | Always.

answers:
  complaint: My tummy keeps playing up. My bowels, I mean. Sorry, it's a bit embarrassing. | It's my bowels. They keep playing up.
  tell-more: I've been meaning to come for ages. Then I saw a poster about bowel symptoms, and I panicked. | It's been going on a while, and it's got me worried.
  ideas: I've read about Crohn's, and cancer. I keep going back and forth. | Something serious in the bowel.
  concerns: That it's cancer, and I've left it too long. Or that you'll say it's all in my head. | Cancer, mainly.
  expectations: I thought I might need a camera. Really I just want to know what it is. | An explanation.
  impact: I sit near the door in meetings, and I've turned down a few dinners. | It makes me wary of going out.
  blood-in-stool: I've never seen blood, and I check every time. | I've never seen blood.
  weight-change: I'm seventy-four kilos, the same as I've been for years. | Seventy-four kilos, as always.
  sleep: I sleep right through. My tummy has never woken me. | It's never woken me.
  stress: I have constant deadlines at work, and my tummy's always worse when one's due. | Work deadlines, mostly.
  mood: I'm not depressed. I enjoy life, mostly. | My mood's okay.
  appetite: My appetite's fine. | I eat well.
  fatigue: My energy's normal. | I'm not tired.
  fever: No, I've had no fevers. | None.
  night-sweats: No, I don't sweat at night. | Never.
  nausea-vomiting: No, I don't get sick with it. | No vomiting.
  incontinence: No, I've never had an accident, though I worry about it. | Never.
  mouth: No, I don't get mouth ulcers. | None.
  rash: No, I've no rashes. | My skin's fine.
  joint-pain: No, my joints are fine. | No aches.
  red-eye: No, my eyes are fine. | Never red.
  lumps: No, I've found no lumps anywhere. | None.
  temperature-intolerance: No, I don't overheat. | I'm normal with heat.
  recent-illness: Nothing lately. I had bad food poisoning two years ago, just before all this. | Only the food poisoning, two years back.
  medical-history: I've no medical conditions. | Nothing.
  mental-health-history: I've never been treated for my nerves. | No treatment.
  surgery: I've had no operations. | None.
  previous-care: I've never seen anyone about it, or had tests. | This is the first time.
  medication: I don't take any medicines. | None.
  supplements: I've tried probiotics. No laxatives. | Only probiotics.
  antibiotics: I've had no antibiotics for years. | None.
  allergies: I've no allergies. | None.
  family-history: There's no bowel cancer, colitis or coeliac in the family. Mum has a sensitive stomach. | No bowel cancer or anything like it.
  smoking: I've never smoked. | No.
  alcohol: I have four or five beers over a weekend. | About ten units a week.
  recreational-drugs: No, I don't take drugs. | None.
  caffeine: I drink five or six coffees a day. Is that a lot? | Five or six coffees.
  diet: I skip breakfast, eat at my desk and have a big late dinner, with five or six coffees in between. I chew a lot of sugar-free gum. | Irregular meals, and lots of coffees.
  fluid-intake: I don't drink much water. | Not enough, probably.
  exercise: I used to run, but I've let it slide. | Not much lately.
  occupation: I'm a sub-editor on a news website. | I work in news.
  living-situation: I live with my boyfriend. | With my partner.
  support: My boyfriend's very patient. He made me book this. | My partner's supportive.
  travel: I've only been to Spain, last summer. Nowhere tropical. | Just Spain.
  sick-contacts: No one else at home has it. | Just me.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: I've been with my boyfriend for five years, and there's no one else. We both tested clear. | One partner.
  driving: I don't drive. | I never learned.
  pain-and-stool: I get cramps a couple of days a week, and they ease as soon as I've been to the toilet. | Yes, the pain goes as soon as I've been.
  night-stools: My bowels have never woken me. It's only in the daytime. | Never at night.

findings:
  pain-relieved:
    label: Recurrent pain relieved by defecation
    weight: 3
    topics: [abdominal-pain, pain-and-stool]
    tells: [as soon as I've been]
    why: Pain related to defecation is the central criterion.
    question: Do you get any tummy pain?
    nudge: Ask about pain, and what eases it.
    direction: The link between pain and the toilet is the key to one common diagnosis.
  alternating:
    label: Stool form alternates
    weight: 2
    topics: [bowel-habit.character, diarrhoea, constipation, stool-appearance]
    tells: [pellets]
    why: A fluctuating form suggests disordered motility rather than a lesion.
    question: What are your stools like?
    nudge: Get him to describe the stools, on good days and bad.
    direction: A steady change and a swinging one mean different things.
  bloating:
    label: Bloating that builds through the day
    weight: 1
    topics: [bloating]
    tells: [belt]
    why: Distension that goes overnight is a typical supporting feature.
    question: Do you get bloated?
    nudge: Ask about distension.
    direction: Supporting symptoms let you make a positive diagnosis.
  stress:
    label: Flares with work pressure
    weight: 2
    topics: [stress, bowel-habit.aggravating, bowel-habit.relieving]
    tells: [deadlines]
    why: The gut and brain influence each other, which helps both to explain and to treat.
    question: Have you been under any stress?
    nudge: Ask what else is going on in his life when it flares.
    direction: A pattern may lie outside the gut.
  no-blood:
    label: No rectal bleeding
    weight: 2
    topics: [blood-in-stool]
    tells: [never seen blood]
    why: Bleeding would call for investigation at any age.
    question: Is there ever blood in your stools?
    nudge: Check for bleeding.
    direction: Reassurance is only safe once the red flags are covered.
  steady-weight:
    label: Stable weight
    weight: 2
    topics: [weight-change]
    tells: [seventy-four]
    why: Two years without weight loss argues against inflammation, malabsorption and cancer.
    question: Have you lost any weight?
    nudge: Ask whether his weight has altered.
    direction: Serious bowel disease usually leaves a mark over this long.
  sleeps:
    label: Never wakes him
    weight: 1
    topics: [sleep, bowel-habit.timing, night-stools]
    tells: [never woken]
    why: Night-time symptoms would suggest organic disease.
    question: Does it affect your sleep?
    nudge: Find out what happens at night.
    direction: Inflammation does not keep office hours.
  no-family:
    label: No family history of bowel disease
    weight: 1
    topics: [family-history]
    tells: [no bowel cancer]
    why: A family history would lower the threshold for investigation.
    question: Do any illnesses run in your family?
    nudge: Ask about his relatives.
    direction: Family history is one of the red flags in bowel symptoms.
  coffee:
    label: A high caffeine intake
    weight: 1
    topics: [caffeine, diet]
    tells: [six coffees]
    why: Caffeine and irregular meals are the first things to change.
    question: How much caffeine do you have?
    nudge: Go through a day's food and drink.
    direction: It may give you the simplest treatment.

examination:
  abdominal:
    finding: Soft, with slight tenderness over the sigmoid colon. No mass, organomegaly or distension. Normal bowel sounds.
    required: A mass must be excluded, and being examined is part of being believed.
    nudge: Feel his abdomen thoroughly.
  general:
    finding: Well nourished, with a BMI of 23. No pallor, clubbing or mouth ulcers.
    required: Pallor or wasting would point elsewhere.
    nudge: Look for any sign of anaemia or wasting.
  mental-state:
    finding: Worried about his health, but responds to explanation. Mood normal. No thoughts of self-harm.

values: {haemoglobin: 151, calprotectin: 18}

tests:
  fbc:
    essential: Anaemia would rule out a purely functional diagnosis.
    nudge: Start a short screen with a blood count.
  coeliac-serology:
    essential: Coeliac disease causes the same symptoms, and must be excluded.
    nudge: One antibody test excludes a common dietary mimic.
  crp:
    essential: A normal marker makes inflammatory bowel disease unlikely.
    alternatives: [esr, faecal-calprotectin]
    nudge: Check for inflammation, in blood or stool.
  gad-7:
    reasonable: Anxiety is common alongside it, and treatable.
    report: GAD-7 score 8.
  colonoscopy:
    inappropriate: At 29, with no red flag and normal tests, it offers risk without benefit.
  ct-abdomen-pelvis:
    inappropriate: It would irradiate a young man to find nothing.
  specific-ige:
    inappropriate: These are not the symptoms of a food allergy.
reasonableTests: [faecal-calprotectin, ferritin, stool-culture, fit, phq-9, iron-studies, b12-folate, c-difficile-test, faecal-elastase, h-pylori-test]

diagnosis:
  title: Irritable bowel syndrome
  code: K58
  synonyms: [IBS, irritable bowel, IBS-M, mixed IBS, post-infectious IBS, spastic colon, functional bowel disorder]
  giveaways: [irritable]
  for:
    finding.pain-relieved: Pain relieved by defecation
    finding.alternating: Changing stool form
    finding.bloating: Bloating
    finding.steady-weight: No alarm features in two years

rivals:
  - title: Crohn's disease
    for: {finding.pain-relieved: Pain and loose stool in a young adult}
    against: {finding.steady-weight: Stable weight, finding.sleeps: No night symptoms, test.crp: Normal CRP}
  - title: Coeliac disease
    for: {finding.bloating: Bloating and diarrhoea}
    against: {test.coeliac-serology: Negative serology, test.fbc: No anaemia}
  - title: Colorectal cancer
    for: {finding.alternating: A changed bowel habit}
    against: {finding.no-blood: No bleeding, finding.no-family: Young and with no family history}

management:
  actions:
    explain:
      label: Give a positive diagnosis and address his fear
      weight: 2
      wordings: [reassure, reassurance, explain the diagnosis, gut-brain, positive diagnosis]
    diet:
      label: Give first-line dietary advice
      weight: 3
      wordings: [regular meals, reduce caffeine, dietary advice, food diary, soluble fibre, avoid trigger foods, less coffee]
    spasm:
      label: Offer an antispasmodic
      weight: 3
      wordings: [antispasmodic, mebeverine, peppermint oil, hyoscine, Buscopan, alverine]
    stool:
      label: Treat whichever stool problem dominates
      weight: 1
      wordings: [loperamide, ispaghula, Fybogel, laxative, macrogol]
    stress:
      label: Address stress and activity
      weight: 2
      wordings: [stress management, relaxation, CBT, exercise, hypnotherapy]
    next:
      label: Keep second-line options in reserve
      weight: 1
      wordings: [FODMAP, dietitian, amitriptyline, tricyclic]
    safety-net:
      label: Say which symptoms should bring him back
      weight: 1
      wordings: [safety net, red flags, return if, come back if]
  harmful:
    opioid:
      label: Prescribing an opioid
      penalty: 2
      why: Opioids worsen gut pain over time and cause dependence.
      wordings: [morphine, tramadol, oxycodone, co-codamol]
    steroid:
      label: Treating for inflammation
      penalty: 2
      why: There is none.
      wordings: [prednisolone, mesalazine]
  modelPlan: Explain the diagnosis as a real disorder of gut-brain signalling, and reassure him about cancer. Advise regular meals, less coffee and sugar-free gum, and soluble fibre. Offer mebeverine for cramps, with loperamide or ispaghula as needed. Encourage exercise and stress management. Review in two months, and consider a low FODMAP diet with a dietitian. Return if there is bleeding, weight loss or night waking.

hints:
  thinking:
    - needs: []
      leadsTo: finding.pain-relieved
      text: Look for a pattern that you can name, as well as for danger. Begin with whether it hurts, and when.
    - needs: [finding.pain-relieved]
      leadsTo: finding.no-blood
      text: That pattern is usually benign, but only if the alarm features are absent. Go through them one by one.
    - needs: [finding.no-blood, finding.steady-weight]
      leadsTo: test.coeliac-serology
      text: With no alarm features, he needs only a few simple tests. One common mimic hides from the history.
  historyDone: He has had two years of pain tied to his bowel habit, varying with his life and doing him no bodily harm.
  examinationDone: A well man with a normal abdomen, after two years, is strong evidence in itself.
  investigationsDone: The short screen is normal. That is enough to make a positive diagnosis and to stop testing.

teaching: Irritable bowel syndrome is a positive diagnosis, made from at least six months of pain related to defecation or to a change in stool form or frequency. Ask about bleeding, weight loss, night symptoms and family history. Check a blood count, CRP and coeliac serology, with calprotectin if there is diarrhoea, and then stop. A clear explanation is the first treatment, followed by diet and medicines aimed at the main symptom.
