format: 1
id: chloe-ramanathan
title: Weeks of headaches
specialty: Neurology
difficulty: 3
presentation: headache
hintPool: 5

patient: {name: Chloe Ramanathan, age: 26, sex: female, manner: chatty}
setting: Outpatient clinic, 14:00
briefing: Referred to the general neurology clinic with headaches that have not responded to simple painkillers. She is cheerful and talks quickly.
vitals: {heartRate: 76, bloodPressure: 128/80, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.8}

symptoms:
  headache:
    answer: Oh, yes, headaches are basically my whole personality now. | Yes, headaches, endlessly.
    onset: About seven weeks ago. I know because it was just after my cousin's engagement do. | Seven weeks or so.
    onset-speed: It sort of crept in. There was no big bang. | Really gradually.
    trigger: Nothing happened, that's the annoying thing. | No reason that I could see.
    site: All over, and sort of behind both eyes. | My whole head.
    radiation: A bit down the back of my head, sometimes. | Just towards the back.
    character: Pressure, like someone's pumping up a football in there. | A full, pressing feeling.
    severity: A five usually, and a seven on a bad day. | Five to seven.
    timing: Every single day. It's worst when I've been lying down, so first thing, and it lifts a bit by lunch. | Daily, and worst after lying down.
    progression: It's definitely getting worse. It used to give me days off. | Slowly worse.
    aggravating: Lying down, bending to do my shoes, and sneezing. | Lying down or straining.
    relieving: Getting up and about helps a bit, weirdly. It's so much worse lying down. | Being upright rather than lying down.
    positional: It's worse lying down or bending over. I've started sleeping on three pillows. | Lying down makes it worse.
    pleuritic: Coughing or sneezing gives it a real thump. | It's worse when I cough.
    exertional: Walking's fine. Lifting anything heavy makes it thump. | Only straining does.
    treatments-tried: Paracetamol, maybe twice a week. It does nothing, so I mostly don't bother. | The odd paracetamol.
    previous-episodes: No, only normal little headaches like everyone gets. | Never like this.
  vision:
    answer: This is odd, but everything greys out for a few seconds when I bend or get up. Then it's back. | My sight greys out for a few seconds at a time.
    onset: About three weeks. | Three weeks now.
    timing: Five or six times a day, for about five seconds. | Several times daily.
    site: Both eyes. | It's both.
    progression: It's happening more often. | More than it was.
  tinnitus:
    answer: Yes! There's a whooshing in my ears, in time with my heartbeat. | A whooshing, with my pulse.
    onset: A month or so. | About a month.
    timing: Mostly at night, when it's quiet. | At night, mainly.
  double-vision:
    answer: I've seen two of things in the distance, side by side, like road signs. | Far-off things go side by side.
    onset: Just this last week. | About a week.
    aggravating: Looking to the left. It goes if I shut one eye. | Looking left.
  weight-change:
    answer: I've put on two stone, since I swapped the shop floor for a desk. | I'm two stone heavier.
    onset: Over the past nine months. | In under a year.
  nausea-vomiting:
    answer: I'm a bit queasy some mornings, but I've never actually been sick. | Just queasy.
    onset: A few weeks. | Three or four weeks.
  rash:
    answer: No rash, just acne, which is finally clearing on the lymecycline. | Only acne, and the lymecycline's helping.
    onset: Since my teens, on and off. | Years.

answers:
  complaint: So, I've had these headaches for weeks, and everyone keeps telling me to drink more water. | It's headaches, and they just won't go.
  tell-more: I've tried the water, I've tried less phone, I even bought a special pillow. Nothing! | I've tried everything the internet suggests.
  recent-illness: No colds or ear infections before this. | I'd been really well.
  cough: No, I haven't got a cough. | No cough to speak of.
  runny-nose: No, my nose is clear. I haven't had a cold all winter. | No sniffles.
  ideas: My mum says migraine. My boss says stress. I've no idea. | Migraine, according to Mum.
  concerns: I made the mistake of googling, so now it's a tumour, obviously. | A brain tumour, honestly.
  expectations: I'd love a scan, and something that actually works. | An answer, and some relief.
  impact: I'm late for work a lot, and I've stopped going out. | It's ruining my mornings.
  visual-phenomena: No zigzags or sparkles or anything pretty. | No flashing lights.
  hearing: I can hear fine, apart from a whooshing in time with my pulse. | Fine, except for the whooshing.
  photophobia: Light doesn't really bother me. | I don't need the curtains shut.
  eye-pain: There's pressure behind my eyes, but moving them doesn't hurt. | My eyes themselves aren't sore.
  weakness: No, my arms and legs are fine. | No weakness.
  numbness: No tingling or numbness anywhere. | Nothing's numb.
  seizure: No, never a fit, thank goodness. | No fits.
  fever: No, I've not had a temperature. | No fevers.
  ear-pain: No earache or infections. | My ears don't hurt.
  neck-stiffness: My neck's a bit achy, but it moves fine. | It isn't stiff.
  injury: No, I haven't banged my head. | No injuries.
  sleep: I drop off fine, but my head wakes me at about five. | I wake early with it.
  snoring: My sister says I don't snore, and she'd tell me. | No snoring.
  orthopnoea: My breathing's fine in bed, however I lie. | No breathing trouble at night.
  stress: I'm not stressed, apart from about this. | Life's fine otherwise.
  medical-history: Nothing really, only bad skin. | I'm healthy apart from my skin.
  clot-history: No, I've never had a clot, and nor has anyone in the family. | No clots.
  surgery: I had my wisdom teeth out, if that counts. | Only wisdom teeth.
  previous-care: I had a phone appointment with the GP. Nobody's examined me, and I'm overdue at the optician. | Just a phone call.
  medication: Only lymecycline, for my skin. One a day for three months. | Just lymecycline.
  medication-changes: I started lymecycline for my skin three months ago. | The lymecycline's newish.
  antibiotics: Yes, lymecycline for my skin, every day for three months. | I'm on lymecycline.
  supplements: No vitamins or anything. Just paracetamol, twice a week at most. | Only occasional paracetamol.
  allergies: No allergies. | None at all.
  family-history: Dad has diabetes. Nobody gets headaches. | Only Dad's diabetes.
  smoking: I've never smoked. | No, never.
  alcohol: A couple of cocktails a month, if that. | Hardly any.
  recreational-drugs: No drugs. I'm very boring. | Never.
  caffeine: One latte a day. | Just one coffee.
  diet: Too many meal deals and office biscuits. | Not the healthiest.
  exercise: I used to be on my feet all day. Now, not so much. | Very little lately.
  occupation: I do customer service for a travel firm, on a headset. | I'm in a call centre.
  living-situation: I share a flat with my sister, who's perfectly well. | With my sister.
  support: My family are lovely, and very involved. | Plenty of support.
  travel: I've not been away since last summer. | No recent trips.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive to work most days. | Yes, I drive.
  sexual-history: I'm single, and have been for a year. | Nobody for a year.
  last-period: My last period was ten days ago. | Ten days back.
  periods: My periods are regular, about every thirty days. | They're regular.
  pregnancy: Definitely not pregnant. | No chance.
  contraception: I'm not on the pill or anything. | No contraception.
  obstetric-history: I've never been pregnant. | No pregnancies.

findings:
  postural:
    label: Worse lying down
    weight: 3
    topics: [headache.positional, headache.aggravating, headache.timing, headache.relieving]
    tells: [lying down]
    why: Intracranial pressure rises when flat and on straining.
    question: Does your position make any difference to the headache?
    nudge: Ask how posture and time of day affect the pain.
    direction: A headache that answers to gravity has a mechanical cause.
  obscurations:
    label: Vision greys out for seconds
    weight: 3
    topics: [vision]
    tells: [greys out]
    why: Transient visual obscurations come from swollen optic discs.
    question: Have you noticed any change in your eyesight?
    nudge: Ask about her sight, however brief any change.
    direction: One sense is at risk in some long-running headaches.
  tinnitus:
    label: Pulsatile tinnitus
    weight: 2
    topics: [tinnitus, hearing]
    tells: [whooshing]
    why: Turbulent flow in narrowed venous sinuses is heard with each pulse.
    question: Do you get any noises in your ears?
    nudge: Ask about her ears.
    direction: Patients seldom connect what they hear with a headache.
  diplopia:
    label: Horizontal double vision at distance
    weight: 2
    topics: [double-vision]
    tells: [side by side]
    why: Raised pressure stretches the sixth nerve, a false localising sign.
    question: Have you had any double vision?
    nudge: Check whether her two eyes are working together.
    direction: The nerves that move the eyes are vulnerable inside the skull.
  weight:
    label: Recent weight gain
    weight: 2
    topics: [weight-change]
    tells: [two stone]
    why: Recent gain is the strongest risk factor, and losing it treats the disease.
    question: Has your weight changed recently?
    nudge: Ask, tactfully, about her weight over the past year.
    direction: A change in the body can come before a change in the head.
  tetracycline:
    label: Taking a tetracycline
    weight: 2
    topics: [medication, medication-changes, antibiotics, rash]
    tells: [lymecycline]
    why: Tetracyclines and retinoids can raise intracranial pressure.
    question: Are you taking any medicines?
    nudge: Ask what she has been prescribed in recent months.
    direction: A treatment for something unrelated may be contributing.
  no-clots:
    label: No history of thrombosis
    weight: 1
    topics: [clot-history]
    tells: [never had a clot]
    why: Venous sinus thrombosis is the main mimic, though only venography excludes it.
    question: Have you ever had a blood clot?
    nudge: Ask about any tendency to thrombosis.
    direction: One dangerous mimic lies in the veins.

examination:
  eyes:
    finding: Acuity 6/6 in both eyes, with normal colour vision. Both discs are swollen, with blurred margins, absent venous pulsation and a few flame haemorrhages.
    required: Papilloedema turns a routine headache into an urgent one.
    nudge: Pick up the ophthalmoscope.
  cranial-nerves:
    finding: Both blind spots are enlarged. The left eye does not quite abduct fully, with double vision on left gaze. Otherwise normal.
    required: A sixth nerve palsy is allowed. Any other deficit suggests another cause.
    nudge: Test her fields and eye movements with care.
  limb-neurology:
    required: Focal signs would point to a mass.
    nudge: Make sure that her limbs are neurologically normal.
  general: {finding: "Looks well. BMI 35. No striae, bruising or hirsutism."}
  skin: {finding: Mild acne on the cheeks and jaw. No other rash.}

values: {csf-pressure: 36}

tests:
  mri-head:
    essential: A mass or hydrocephalus must be excluded before lumbar puncture.
    alternatives: [ct-head]
    nudge: Image her brain before anything invasive.
    report: No mass or hydrocephalus. The sella is partly empty, the optic nerve sheaths are distended and the backs of the globes are flattened.
    picture: none
  ct-venogram:
    essential: Venous sinus thrombosis gives an identical picture.
    nudge: Look at the veins that drain her head as well.
    report: No thrombus. Smooth narrowing of both transverse sinuses.
  lumbar-puncture:
    essential: After normal imaging, a high opening pressure with normal fluid makes the diagnosis.
    nudge: Once imaging shows that it is safe, take a manometer reading.
  visual-fields:
    essential: Fields are lost long before acuity, and decide how urgent treatment is.
    nudge: Have her peripheral sight mapped formally.
    report: Enlarged blind spots in both eyes, with a shallow inferonasal defect on the left.
  dilated-fundoscopy:
    reasonable: It grades the disc swelling.
    report: Moderate swelling of both discs, with peripapillary haemorrhages. No drusen.
  eeg:
    inappropriate: Her visual episodes are not seizures.
  temporal-artery-biopsy:
    inappropriate: Arteritis of this kind does not occur at 26.
reasonableTests: [ct-head, tonometry, slit-lamp, ferritin, ana, antiphospholipid, epworth, d-dimer, thrombophilia-screen, audiometry, sleep-study, iron-studies, ct-angiogram-head, serum-hcg]

diagnosis:
  title: Idiopathic intracranial hypertension
  code: G93.2
  synonyms: [IIH, benign intracranial hypertension, BIH, pseudotumour cerebri, intracranial hypertension, tetracycline-induced intracranial hypertension, drug-induced intracranial hypertension]
  giveaways: [pseudotumour, idiopathic]
  for:
    finding.postural: A pressure pattern
    finding.weight: Recent weight gain
    exam.eyes: Papilloedema
    test.lumbar-puncture: High pressure with normal fluid
  against:
    finding.tetracycline: A drug may be contributing

rivals:
  - title: Migraine
    for: {answer.nausea-vomiting: Headache with nausea}
    against: {exam.eyes: Swollen discs, finding.postural: Daily and worse when flat}
  - title: Brain tumour
    for: {finding.postural: Morning headache, finding.diplopia: Double vision}
    against: {test.mri-head: No mass}
  - title: Cerebral venous sinus thrombosis
    for: {exam.eyes: Papilloedema}
    against: {test.ct-venogram: No thrombus, finding.no-clots: No thrombotic history}

management:
  actions:
    weight:
      label: Offer support to lose weight
      weight: 3
      wordings: [weight loss, weight management, lose weight, dietitian, bariatric]
    stop-drug:
      label: Stop the lymecycline
      weight: 3
      wordings: [stop lymecycline, stop tetracycline, stop antibiotic, stop acne medication]
    acetazolamide:
      label: Start acetazolamide
      weight: 3
      wordings: [acetazolamide, Diamox, topiramate, carbonic anhydrase inhibitor]
    eyes:
      label: Urgent ophthalmology review and serial fields
      weight: 2
      wordings: [ophthalmology, visual fields, perimetry, eye clinic]
    rescue:
      label: Plan for surgery if her sight worsens
      weight: 1
      wordings: [shunt, neurosurgery, CSF diversion, sheath fenestration]
    advice:
      label: Advise on driving and on worsening sight
      weight: 1
      wordings: [stop driving, DVLA, safety net, return if vision]
  harmful:
    retinoid:
      label: Switching to another drug that raises pressure
      penalty: 2
      why: Retinoids and other tetracyclines have the same effect.
      wordings: [isotretinoin, doxycycline, minocycline]
    opioid:
      label: Prescribing an opioid
      penalty: 1
      why: It adds a medication-overuse headache.
      wordings: [codeine, tramadol, co-codamol]
  modelPlan: Stop lymecycline. Start acetazolamide, explaining tingling and the risks in pregnancy. Refer for weight management. Urgent ophthalmology review with serial visual fields, and neurosurgery for a shunt if they deteriorate. Stop driving while she has double vision, and return the same day if her sight worsens.

hints:
  thinking:
    - needs: []
      leadsTo: finding.postural
      text: A new daily headache is not a primary one until you have looked for a mechanical pattern. Ask about posture.
    - needs: [finding.postural]
      leadsTo: exam.eyes
      text: That pattern suggests too much pressure. There is one place where you can see it directly.
    - needs: [exam.eyes]
      leadsTo: test.mri-head
      text: With discs like these, a mass and a blocked vein must both be excluded before a needle goes near her back.
  historyDone: Her head, eyes and ears all tell the same mechanical story. Two things changed in the months before it began.
  examinationDone: Both discs and one long, vulnerable nerve are affected, and nothing else. That need not mean a local lesion.
  investigationsDone: The manometer reading is high, yet the scans and the fluid show no reason. That combination has a name.

teaching: Look at the discs of everyone with a new daily headache. Papilloedema needs a blood pressure, urgent imaging with venography, and then lumbar puncture, where an opening pressure above 25 cm with normal fluid confirms the diagnosis. Stop any tetracycline or retinoid. Weight loss modifies the disease, and visual fields, not the headache, decide the need for surgery.
