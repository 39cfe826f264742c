format: 1
id: reuben-tan
title: My baby keeps being sick
specialty: Paediatrics
difficulty: 2
presentation: infant-vomiting
hintPool: 4

patient: {name: Reuben Tan, age: 5 weeks, sex: male, manner: anxious, speaker: {name: Niamh Tan, relation: mother}}
setting: Paediatric assessment unit, 12:40
briefing: Sent in by the health visitor because of vomiting. His mother has brought a bag full of spare clothes and looks as though she has not slept.
vitals: {heartRate: 164, bloodPressure: 80/48, respiratoryRate: 30, oxygenSaturation: 98, temperature: 36.8}

topics:
  force:
    name: Force of the vomit
    examples: [Is it projectile?, Is the vomit forceful?, Does it shoot out or just dribble?, How far does the vomit go?]

symptoms:
  nausea-vomiting:
    answer: Yes, he keeps being sick, and I don't know what I'm doing wrong. | He's sick again and again.
    onset: It started eight days ago. He was perfect before that. | Just over a week ago.
    onset-speed: Gradually. It was once or twice a day at first. | It's built up.
    trigger: Nothing changed. Same milk, same bottles. | I can't think of anything.
    character: It shoots out. Yesterday it hit the wall, a metre away. | It really shoots out of him.
    severity: It looks like the whole bottle, and it shoots right across the room. | All of it, and it shoots out.
    timing: After every feed now, within about twenty minutes. | After every feed.
    progression: It's worse each day. | More often, and more of it.
    aggravating: Milk. It comes after every feed, however slowly I give it. | It's after every feed.
    relieving: Nothing stops it. I've tried keeping him upright. | Nothing works.
    meal-related: He's sick after every feed, ten or twenty minutes later. | Soon after every feed.
    positional: Holding him upright makes no difference. | It happens in any position.
    treatments-tried: The GP gave us infant Gaviscon four days ago. It's done nothing. | Gaviscon, which hasn't helped.
    previous-episodes: No, he only ever dribbled a little when I winded him. | Never like this.
  vomit-content:
    answer: It's just curdled milk. It's never been green. | Only curdled milk, never green.
    onset: It's looked like that from the start. | All eight days.
  weight-change:
    answer: He was gaining so well, and now he's lost 250 grams. He's 3.9 kilos today. | He's 250 grams down.
    onset: Since he was weighed ten days ago. | In ten days.
  appetite:
    answer: He's ravenous. He's sick and then screams for more straight away. | He's always ravenous.
    onset: All this week. | Since the sickness began.
  constipation:
    answer: He's not done a poo for three days, and that was tiny. | No poo for three days.
    onset: They've been getting smaller all week. | About a week.
  bowel-habit:
    answer: He used to poo twice a day. Now he's not been for three days. | Nothing for three days.
    onset: It's tailed off over the week. | This past week.
  urine-flow:
    answer: He's weeing much less. Only two damp nappies since yesterday. | Just two damp nappies.
    onset: The last two days. | Two days.

answers:
  complaint: He keeps being sick. Everyone says babies are sicky, but this can't be normal, can it? | He can't stop being sick.
  tell-more: I'm changing his clothes all day long. I just know something's wrong. | It's constant washing and worrying.
  ideas: The GP said reflux. I wondered if he's allergic to his milk. | Reflux, or the milk.
  concerns: That he's starving, and it's my fault. | That he's getting nothing.
  expectations: Please don't just send us home again. | I want someone to find out why.
  impact: None of us is sleeping. I'm frightened to feed him. | It's taken over everything.
  feeding: He has formula, 120 ml every four hours. He's ravenous, and wants more as soon as he's been sick. | He's ravenous for his bottles.
  fluid-intake: He takes six bottles a day, but I don't think any stays down. | He drinks it all, and loses it.
  thirst: He seems ravenous for his bottle all the time. | He's ravenous.
  wet-nappies: He's had only two damp nappies since yesterday. It's usually six heavy ones. | Two damp nappies in a day.
  urinary: He's weeing less. Just two damp nappies since yesterday. | Only two damp nappies.
  urine-appearance: His wee's a darker yellow, but it doesn't smell. | A bit darker.
  child-behaviour: He's alert and cries a lot, though he's been a bit quieter today. He's not floppy. | Awake and cross, but quieter today.
  fatigue: He seems to tire a bit sooner today. | A little more tired.
  sleep: He only settles for an hour at a time. | He hardly sleeps.
  fever: No, I've checked and checked. His temperature's always normal. | His temperature's always normal.
  diarrhoea: No, he's had no diarrhoea. | Nothing runny.
  blood-in-stool: No, there's never been blood in his nappy. | No blood or jelly.
  haematemesis: No, there's been no blood in it. | No blood.
  abdominal-pain: He doesn't seem in pain. He doesn't pull his legs up. | I don't think it hurts him.
  bloating: His tummy isn't swollen, but I've seen it ripple after a bottle. | Not swollen. It sort of ripples.
  heartburn: The GP thought reflux, but he doesn't arch or fuss on the bottle. | He doesn't seem to have any burning.
  cough: No, he's not coughing or snuffly. | No cough.
  colour-change: No, he's never gone blue or white. | His colour stays the same.
  rash: No rash or eczema. | His skin's clear.
  atopy: No, he has no eczema. | None.
  jaundice: No, he isn't yellow. | His colour's normal.
  injury: No, he's never been dropped or bumped. | No injuries.
  seizure: No, he's had no fits. | Nothing like that.
  birth-history: He's my first. He was born at 40 weeks, normally, at 3.5 kilos, and pooed on the first day. | Full term, 3.5 kilos, no problems.
  development: He looks at my face, and he's just started smiling. His heel prick was normal. | He's doing all he should.
  immunisation: He's not had any jabs yet. They're at eight weeks. | He's too young so far.
  medical-history: He's had nothing wrong until now. | He's been healthy.
  surgery: He's had no operations. | None.
  previous-care: We saw the GP four days ago, and the health visitor this morning. | The GP, then the health visitor.
  medication: He's only on infant Gaviscon. | Just the Gaviscon.
  medication-changes: He started Gaviscon four days ago. | Only the Gaviscon.
  allergies: He's no allergies that we know of. | None so far.
  family-history: His dad has a scar on his tummy from when he was a baby. Something to do with being sick. | His dad has a scar from an operation as a baby.
  living-situation: He lives with me and his dad. | It's the three of us.
  support: My husband's back at work, but my mum comes round. | My mum helps.
  smoking: Nobody smokes at home. | We don't smoke.
  sick-contacts: Nobody else has been sick. | We're both well.
  diet: He has first infant formula, made up just as the tin says. | Only formula.
  recent-food: His last bottle was at eleven, and it came back. | A bottle at eleven.
  travel: He's never been anywhere. | No travel.
  force: The sick shoots out of him. Yesterday it hit the wall, a metre away. | It really shoots out.

findings:
  projectile:
    label: Projectile vomiting
    weight: 3
    topics: [nausea-vomiting.character, nausea-vomiting.severity, force]
    tells: [shoots]
    why: A stomach contracting against a blocked outlet expels feeds with force. Reflux is effortless.
    question: What is the vomiting like?
    nudge: Ask her to describe how it comes out.
    direction: Force separates an overflow from a blockage.
  after-feeds:
    label: Soon after every feed
    weight: 1
    topics: [nausea-vomiting.timing, nausea-vomiting.meal-related, nausea-vomiting.aggravating]
    tells: [after every feed]
    why: Vomiting follows each feed as the outlet closes completely.
    question: How often is he vomiting?
    nudge: Ask when the vomits happen.
    direction: The timing shows how far the milk is getting.
  non-bilious:
    label: Milky vomit, never green
    weight: 3
    topics: [vomit-content]
    tells: [curdled]
    why: No bile means a block above the duodenum. Green vomit would be volvulus until shown otherwise.
    question: What colour is the vomit?
    nudge: Always ask what colour a baby's vomit is.
    direction: The colour gives the level of the problem and its urgency.
  hungry:
    label: Ravenously hungry
    weight: 2
    topics: [feeding, appetite, thirst]
    tells: [ravenous]
    why: A septic or metabolically ill baby refuses feeds. This one is starving.
    question: How is he feeding?
    nudge: Find out how keen he is on his bottles.
    direction: Eagerness to feed separates a mechanical problem from a general illness.
  weight:
    label: Losing weight
    weight: 2
    topics: [weight-change]
    tells: [250 grams]
    why: Babies with simple reflux keep gaining.
    question: Has he lost any weight?
    nudge: Ask what the scales have shown.
    direction: Growth is the best measure of whether vomiting matters.
  dry:
    label: Fewer wet nappies
    weight: 2
    topics: [wet-nappies, urinary, urine-flow]
    tells: [two damp]
    why: He is dehydrated and needs intravenous fluid.
    question: How many wet nappies has he had?
    nudge: Ask about his nappies.
    direction: What comes out shows how much is staying in.
  afebrile:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [always normal]
    why: Infection must be considered in any vomiting young infant.
    question: Has he had a fever?
    nudge: Check for signs of infection at home, starting with his temperature.
    direction: At this age vomiting can be the only sign of something far from the gut.
  father:
    label: His father had abdominal surgery as a baby
    weight: 1
    topics: [family-history]
    tells: [scar]
    why: The condition runs in families and favours firstborn boys.
    question: Do any illnesses run in the family?
    nudge: Ask about his parents' own early health.
    direction: Some problems of infancy are inherited.

examination:
  abdominal:
    finding: Soft and not tender. During a test feed, waves pass from left to right across the upper abdomen. A firm, mobile 2 cm lump lies just right of the midline, below the liver. No hernia.
    required: A test feed may show peristalsis and the thickened muscle.
    nudge: Watch and feel his abdomen while he feeds.
  hydration:
    finding: Fontanelle slightly sunken, mouth dry and skin turgor reduced. Warm feet. Capillary refill 2 seconds.
    required: The degree of dehydration decides his fluids.
    nudge: Feel his fontanelle and look in his mouth.
  general:
    finding: Alert and worried-looking, sucking hard on his fist. Loose skin on the thighs. Weight 3.9 kg. No jaundice or abnormal pigmentation.
    required: An alert, hungry, thin baby is quite unlike a septic one.
    nudge: Undress and weigh him, and see how he behaves.

values: {sodium: 133, potassium: 3.1, chloride: 86, bicarbonate: 35, pco2: 6.4, urea: 7.4, glucose: 3.9, ketones: 1.1}

tests:
  vbg:
    essential: It shows the metabolic alkalosis, which must be corrected before anaesthesia.
    alternatives: [abg, anion-gap]
    nudge: A blood gas will show what a week of vomiting has done.
    report: Chloride 86 mmol/L.
  ultrasound-abdomen:
    essential: It measures the pyloric muscle, without radiation.
    nudge: Choose a scan of his abdomen that needs no radiation.
    report: The muscle at the stomach outlet is 5 mm thick and the channel 19 mm long. Nothing passes through. The mesenteric vessels lie normally.
    picture: {bowel: pyloric-stenosis}
  urea-electrolytes:
    essential: Potassium and sodium guide his fluids.
    nudge: Check his salts before you prescribe fluid.
  barium-swallow:
    reasonable: It helps only if ultrasound is unclear.
    report: A distended stomach, with a thread of contrast passing through a long, narrow outlet.
  abdominal-xray:
    inappropriate: With milky vomit it adds radiation and no answer.
    report: A large gas-filled stomach, with little gas beyond.
    picture: none
  ct-abdomen-pelvis:
    inappropriate: It is a large dose of radiation for what ultrasound shows better.
    report: A distended stomach with a thick-walled outlet.
  upper-gi-endoscopy:
    inappropriate: It needs an anaesthetic, which is unsafe while he is alkalotic.
    report: The stomach outlet is tightly narrowed and cannot be passed.
reasonableTests: [anion-gap, urine-culture, capillary-ketones, blood-cultures, group-and-save, split-bilirubin, urine-electrolytes, ammonia, cortisol, ultrasound-renal, stool-culture, procalcitonin]

diagnosis:
  title: Pyloric stenosis
  code: Q40.0
  synonyms: [hypertrophic pyloric stenosis, infantile hypertrophic pyloric stenosis, IHPS, HPS, congenital pyloric stenosis]
  giveaways: [pylorus, pyloric, olive, pyloromyotomy]
  for:
    finding.projectile: Projectile vomits
    finding.hungry: Hungry afterwards
    test.vbg: Hypochloraemic alkalosis
    test.ultrasound-abdomen: A thick and long pylorus

rivals:
  - title: Gastro-oesophageal reflux
    for: {finding.after-feeds: Vomits after feeds}
    against: {finding.weight: Losing weight, finding.projectile: Forceful}
  - title: Malrotation with volvulus
    for: {finding.dry: A vomiting and dehydrated infant}
    against: {finding.non-bilious: No bile, exam.abdominal: A soft abdomen}
  - title: Urinary tract infection
    for: {finding.weight: Vomiting with poor growth}
    against: {finding.afebrile: No fever, finding.hungry: Eager to feed}

management:
  actions:
    nbm:
      label: Stop feeds
      weight: 2
      wordings: [nil by mouth, NBM, stop feeds, withhold feeds]
    tube:
      label: Pass a nasogastric tube
      weight: 1
      wordings: [nasogastric tube, NG tube, NGT, gastric decompression]
    fluids:
      label: Rehydrate intravenously
      weight: 2
      wordings: [IV fluids, saline, sodium chloride, rehydrate, fluid resuscitation]
    chemistry:
      label: Correct the alkalosis, chloride and potassium before theatre
      weight: 3
      wordings: [correct electrolytes, correct alkalosis, potassium, KCl, electrolyte correction, electrolyte replacement]
    surgery:
      label: Refer to paediatric surgery for pyloromyotomy
      weight: 3
      wordings: [pyloromyotomy, Ramstedt, paediatric surgeon, paediatric surgery, surgical referral]
    monitor:
      label: Repeat the gas and glucose, and watch for apnoea
      weight: 1
      wordings: [repeat gas, monitor glucose, apnoea monitor, fluid balance, serial gases]
  harmful:
    rush:
      label: Operating before his chemistry is corrected
      penalty: 2
      why: Alkalosis suppresses breathing and causes apnoea after anaesthesia.
      wordings: [immediate surgery, straight to theatre, emergency laparotomy]
    prokinetic:
      label: Giving a prokinetic
      penalty: 2
      why: It cannot open a fixed obstruction and has serious effects in infants.
      wordings: [domperidone, metoclopramide, erythromycin]
  modelPlan: Admit and keep nil by mouth. Insert an NG tube. IV fluids with saline and glucose, adding potassium once he passes urine. Repeat gas and glucose until the chloride and bicarbonate are normal, on an apnoea monitor. Refer to paediatric surgery for pyloromyotomy once corrected. Tell his mother that it is not her fault and that the operation cures it.

hints:
  thinking:
    - needs: []
      leadsTo: finding.non-bilious
      text: The first question about any vomiting baby is the colour, because one answer cannot wait.
    - needs: [finding.non-bilious]
      leadsTo: finding.hungry
      text: Now decide whether he is a sick baby who vomits or a well baby who cannot keep milk down. His attitude to feeds will say.
    - needs: [finding.projectile, finding.non-bilious]
      leadsTo: test.vbg
      text: He is losing stomach juice and nothing from further down. Predict what that does to his blood, then check.
  historyDone: Milk goes in eagerly, comes back forcefully and never meets bile. Work out where it is being stopped.
  examinationDone: The waves are a stomach working against resistance, and your fingers found what it is pushing against.
  investigationsDone: He has lost acid, chloride and potassium. The scan explains why, and the chemistry says what comes first.

teaching: Forceful, milky vomiting in a hungry baby of two to eight weeks is pyloric stenosis. Loss of gastric acid gives a hypochloraemic, hypokalaemic metabolic alkalosis, and ultrasound confirms it. The emergency is medical, so correct the fluid and chemistry before pyloromyotomy. Green vomit is a different illness and needs a surgeon at once.
