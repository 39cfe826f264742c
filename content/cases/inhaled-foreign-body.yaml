format: 1
id: theo-vasquez
title: A toddler with a stubborn cough
specialty: Paediatrics
difficulty: 3
presentation: child-breathing
hintPool: 5

patient: {name: Theo Vasquez, age: 2, sex: male, manner: chatty, speaker: {name: Harriet Vasquez, relation: mother}}
setting: Paediatric assessment unit, 13:00
briefing: Sent in by the GP, whose note asks whether this could be early asthma. He is pushing a toy bus along the floor.
vitals: {heartRate: 118, respiratoryRate: 32, oxygenSaturation: 95, temperature: 37.3}

topics:
  choking:
    name: Choking
    examples: [Has he choked on anything?, Any choking episodes?, Could he have inhaled something?, Could he have swallowed a toy?, Has he put anything in his mouth?, Has anything gone down the wrong way?, Could it be a foreign body?]

symptoms:
  cough:
    answer: Oh, he coughs all right. We hear it in our dreams. | Yes, he just won't stop coughing.
    onset: Three weeks ago on Saturday. | It's been three weeks.
    onset-speed: From one minute to the next, now I think of it. Fine at lunch and coughing ever after. | It came from one minute to the next.
    trigger: We were at my sister's party. He was by the bowl of peanuts and had a big spluttering fit, went red as anything. But he came right, so I thought no more of it. | He had a spluttering fit by the peanuts at a party.
    character: Dry and hacking at first, a bit wetter this week. No bark or whoop. | Hacking, and lately a little wet.
    severity: It doesn't stop him playing, but it's relentless. | More stubborn than severe.
    timing: Every day, day and night alike. He's not had one clear day. | All round the clock.
    progression: It eased for a few days, then came back, and it's slowly getting worse. | A bit worse this week.
    aggravating: Charging about sets it off. Not the cat or cold air, I've checked. | Running around.
    exertional: He coughs more when he runs. | It's worse when he's active.
    meal-related: He doesn't cough with his meals. | Eating makes no difference.
    relieving: Nothing, and believe me I've tried. | Nothing helps.
    treatments-tried: He's had a blue inhaler and a week of amoxicillin. Neither made a scrap of difference. | An inhaler and amoxicillin, both useless.
    previous-episodes: Never. He's had colds, but his chest's always been clear. | He's never been chesty.
  wheeze:
    answer: He does wheeze, and it's odd, when I cuddle him I only feel it on the right side. | A wheeze, on the right side.
    onset: Since the cough began. | The same three weeks.
    timing: It's always there if you listen. | It doesn't come and go.
  breathlessness:
    answer: He puffs a bit sooner than his cousins when they race about. He's fine sitting. | Only a bit, when he runs.
    onset: The last couple of weeks. | Since the cough.
    exertional: Only with running. | Never at rest.
  sleep:
    answer: The cough wakes him once or twice a night. | His sleep's a bit broken.
    onset: These three weeks. | Since it began.

answers:
  complaint: It's this cough. It's gone on and on, and I said to my husband, that's not normal, is it? | He's got a cough that won't shift.
  tell-more: You wouldn't think there was a thing wrong to look at him. Everyone says toddlers just cough, but I know my boy. | He's happy enough, he just keeps on coughing.
  ideas: The GP thinks asthma. I wondered about the damp in our bathroom. | Asthma, we've been told.
  concerns: I don't want his lungs damaged while we all wait and see. | That something's being missed.
  expectations: I'd love an X-ray, or just someone to get to the bottom of it. | Some proper tests.
  impact: The childminder keeps sending him home, and I'm running out of leave. | It's wearing us all out.
  fever: He's had no fever through any of it. | No fever, and I've checked plenty.
  runny-nose: He had no cold with it, not so much as a sniff. That's what was funny. | No cold at all.
  recent-illness: He had no cold beforehand. He was right as rain. | No cold or bug first.
  swallowing: He swallows fine. He did have one spluttering fit on some peanuts at a party three weeks ago, but he came right. | Fine, apart from that time with the peanuts.
  recent-food: He had toast and milk at eight today. The only mishap was a spluttering fit on some peanuts three weeks ago. | Breakfast at eight. And there was that business with the peanuts.
  colour-change: He's never gone blue. | Not blue, no.
  sputum: He sounds a bit wet, but he doesn't bring anything up. | No phlegm that I see.
  haemoptysis: There's been no blood. | No blood, thank goodness.
  voice-change: His voice is as loud as ever. | Not hoarse.
  nausea-vomiting: He isn't sick with the cough. | No vomiting.
  appetite: He eats like a horse. | A great appetite.
  feeding: He's eating and drinking as usual. | No trouble with meals.
  fluid-intake: He's drinking plenty. | Same as ever.
  weight-change: He's growing out of everything. | Gaining well.
  night-sweats: He doesn't sweat at night. | None.
  stool-appearance: His poos are perfectly ordinary. | Not greasy or pale.
  child-behaviour: He's full of beans, and into everything. | Playing as usual.
  exercise-tolerance: He runs about, he just stops a bit sooner. | Nearly as much as usual.
  rash: He's had no rash or swelling. | No rashes.
  atopy: He's never had eczema or hay fever. Lovely skin. | No eczema.
  lung-history: He's never been diagnosed with asthma. It's only been suggested. | Nothing before this.
  medical-history: He's had nothing but the odd cold. | He's always been well.
  birth-history: He was born at forty weeks, no bother, and home next day. | A normal birth.
  development: He's bang on with everything, and puts it all in his mouth. | Developing normally.
  immunisation: He's had all his jabs, whooping cough too. | Fully up to date.
  surgery: He's had no operations or anaesthetics. | None.
  previous-care: We've seen the GP twice. We got an inhaler and then amoxicillin, and neither helped. No X-ray. | Two GP visits, and the inhaler did nothing.
  medication: He's got a blue inhaler from the GP, which does nothing at all. | Just that inhaler, which doesn't help.
  medication-changes: Only the inhaler and the amoxicillin, and neither worked. | The inhaler's new, and no use.
  antibiotics: He finished a week of amoxicillin five days ago. It made no difference. | Amoxicillin, which didn't work.
  allergies: He's no allergies. He has nut butter on his toast quite happily. | None.
  family-history: No asthma, no cystic fibrosis, nothing. We're a dull lot. | Nothing in the family.
  sick-contacts: Nobody else is coughing, and we don't know anyone with TB. | Everyone else is well.
  smoking: Nobody smokes round him. | We're non-smokers.
  animals: We've a cat, who's been there longer than he has. | Just the cat.
  exposures: There's a patch of mould in the bathroom, that's all. | A little damp.
  living-situation: He lives with me, his dad and his big sister. | The four of us.
  support: We've a childminder, and my sister helps. | Plenty of help.
  diet: He eats anything going. | A normal diet.
  travel: He's never been abroad. | No trips.
  choking: Well, he did choke a bit by the bowl of peanuts at my sister's party, the day this began. He went red and spluttered, but he came right, so I thought no more of it. | Only that spluttering fit by the peanuts, three weeks ago.

findings:
  choking:
    label: A spluttering fit over some peanuts
    weight: 3
    topics: [cough.trigger, swallowing, recent-food, choking]
    tells: [peanuts]
    why: A choking episode is the best predictor, and parents often dismiss it because the child recovers.
    question: What was he doing when the cough first started?
    nudge: Take her back to the very first cough, and ask what he was doing.
    direction: The circumstances of the first minute can explain all that follows.
  abrupt:
    label: Began abruptly
    weight: 2
    topics: [cough.onset-speed]
    tells: [one minute to the next]
    why: Infections and asthma build up; a cough with an exact starting moment is mechanical.
    question: Did the cough start suddenly or gradually?
    nudge: Ask how quickly the cough arrived.
    direction: The speed of onset divides the causes of a long cough.
  unilateral:
    label: Wheeze on one side only
    weight: 2
    topics: [wheeze]
    tells: [right side]
    why: Asthma affects both lungs. A fixed, one-sided wheeze means one narrowed bronchus.
    question: Has he been wheezy?
    nudge: Ask about noises from his chest.
    direction: A parent who holds a child daily may have noticed something exact.
  no-response:
    label: No response to the GP's treatment
    weight: 2
    topics: [cough.treatments-tried, previous-care, medication, medication-changes, antibiotics]
    tells: [inhaler, amoxicillin]
    why: Failure of a bronchodilator and an antibiotic should reopen the diagnosis.
    question: What have you tried for the cough?
    nudge: Ask what has been tried, and with what result.
    direction: Each treatment so far has been a test of a diagnosis.
  no-coryza:
    label: No cold at the start
    weight: 1
    topics: [runny-nose, recent-illness]
    tells: [no cold]
    why: Most toddler coughs and wheezes start with a virus, and this did not.
    question: Did he have a runny nose when it started?
    nudge: Check whether it began the way that most toddlers' coughs do, in the nose.
    direction: The commonest cause leaves a recognisable trail.
  no-fever:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: Pneumonia is unlikely, and the blocked lung has not yet become infected.
    question: Has he had a fever?
    nudge: Ask about his temperature over these weeks.
    direction: It tells you whether infection is part of the picture.
  no-atopy:
    label: No eczema or hay fever
    weight: 1
    topics: [atopy]
    tells: [eczema]
    why: Without atopy or earlier wheeze, asthma is a weak explanation.
    question: Does he have eczema or hay fever?
    nudge: Test the GP's idea by asking about allergic conditions.
    direction: The suggested diagnosis usually keeps certain company.

examination:
  general:
    finding: Playful and well grown, with a frequent cough. No clubbing, cyanosis or distress. Weight 13.2 kg.
    required: Good growth and no clubbing argue against chronic lung disease.
    nudge: Look at his growth and his fingers.
  respiratory:
    finding: No stridor or recession. The right chest moves less and is more resonant, with reduced air entry and a single-pitched expiratory wheeze. The left is clear.
    required: Asymmetry is the key sign.
    nudge: Listen patiently, comparing each zone with its opposite.

values: {crp: 7}

tests:
  chest-xray:
    essential: Most inhaled objects are radiolucent, but air trapping gives them away.
    nudge: A cough that will not clear deserves a film. Compare the two lungs.
    report: The right lung is larger and darker than the left, with a flattened diaphragm, and stays inflated on expiration. No opaque object or consolidation.
    picture: {hyperinflation: right}
  bronchoscopy:
    reasonable: Rigid bronchoscopy confirms and treats, and is needed on this story even if the film is normal.
    report: Half a peanut is lodged in the right main bronchus, with surrounding granulation.
  ct-chest:
    inappropriate: The story and film already call for bronchoscopy, so CT adds only radiation and delay.
    report: A 7 mm soft-tissue density in the right main bronchus, with air trapping beyond it.
    picture: none
  sweat-test:
    inappropriate: He is thriving, and the cough began abruptly with signs on one side.
reasonableTests: [respiratory-virus-swab, neck-xray, group-and-save, igra]

diagnosis:
  title: Inhaled foreign body
  code: T17.5
  synonyms: [foreign body aspiration, foreign body inhalation, aspirated foreign body, bronchial foreign body, airway foreign body, foreign body in bronchus, inhaled peanut, aspirated peanut]
  giveaways: [foreign body, aspiration, inhaled object]
  for:
    finding.choking: A choking episode
    finding.abrupt: Abrupt onset
    exam.respiratory: One-sided wheeze and reduced air entry
    test.chest-xray: Air trapping on the right

rivals:
  - title: Asthma
    for: {answer.wheeze: Cough and wheeze}
    against: {finding.no-response: No response to salbutamol, finding.no-atopy: No atopy, finding.unilateral: One side only}
  - title: Community-acquired pneumonia
    for: {exam.respiratory: Focal signs}
    against: {finding.no-fever: No fever, test.chest-xray: No consolidation}
  - title: Whooping cough
    for: {answer.cough.onset: Three weeks of cough}
    against: {finding.no-coryza: No catarrhal phase, answer.immunisation: Immunised}

management:
  actions:
    remove:
      label: Remove it by rigid bronchoscopy under anaesthesia
      weight: 3
      wordings: [bronchoscopy, rigid bronchoscopy, remove foreign body, endoscopic removal, removal under anaesthetic]
    team:
      label: Involve the paediatric airway team today
      weight: 2
      wordings: [ENT, anaesthetist, paediatric respiratory, thoracic surgeon, paediatric surgeon]
    fast:
      label: Keep him nil by mouth for theatre
      weight: 2
      wordings: [nil by mouth, NBM, keep fasted, NPO]
    monitor:
      label: Admit, keep him calm and monitor his breathing
      weight: 1
      wordings: [admit, monitor saturations, keep calm, pulse oximetry]
    prevent:
      label: Advise on choking hazards
      weight: 1
      wordings: [avoid whole nuts, choking advice, choking hazards, choking prevention, first aid advice]
  harmful:
    dislodge:
      label: Trying to dislodge it on the ward
      penalty: 2
      why: It could move to the trachea and block both lungs.
      wordings: [back blows, abdominal thrusts, finger sweep, chest physiotherapy]
    asthma:
      label: Sending him home on asthma treatment
      penalty: 2
      why: A retained nut leads to pneumonia and bronchiectasis.
      wordings: [inhaled corticosteroid, montelukast, send home, beclometasone]
  modelPlan: Admit, keep him calm and monitor saturations. Nil by mouth. Refer today to paediatric ENT and a senior anaesthetist for rigid bronchoscopy and removal. Treat any infection found beyond it, and check afterwards that the lung has recovered. Give the family choking advice, including that under-fives should avoid whole nuts.

hints:
  thinking:
    - {needs: [], leadsTo: finding.abrupt, text: "Set the referral letter aside. A long cough is best understood from how it began."}
    - {needs: [finding.abrupt], leadsTo: finding.choking, text: "A cough that starts at a single moment had a cause at that moment. Ask where he was and what he was doing."}
    - {needs: [finding.no-response], leadsTo: exam.respiratory, text: "Two sensible treatments have failed. Check whether the problem is really in both lungs."}
    - {needs: [exam.respiratory], leadsTo: test.chest-xray, text: "One lung is quiet yet resonant. A film may show the effect even if it cannot show the cause."}
  historyDone: He was well, something happened at a party, and he has never been clear since. Recovering from that moment does not mean that it was over.
  examinationDone: A single-pitched wheeze in one place means one narrowed tube, not thousands.
  investigationsDone: The darker lung is the abnormal one. Air gets in but cannot get out, as if through a valve.

teaching: Ask every toddler's parent about choking, because a quiet interval follows and the event is forgotten. One-sided wheeze is not asthma. Nuts do not show on X-ray, so look for air trapping, and remember that a normal film excludes nothing. A convincing story is enough to justify rigid bronchoscopy.
