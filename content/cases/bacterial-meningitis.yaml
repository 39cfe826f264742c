format: 1
id: joel-markovic
title: Headache and feeling dreadful
specialty: Emergency medicine
difficulty: 2
presentation: headache
hintPool: 4

patient: {name: Joel Markovic, age: 19, sex: male, manner: in-pain}
setting: Emergency department, 07:45
briefing: A friend has brought him in by taxi with a headache. He is curled on his side with his hood up, and has not yet been undressed.
vitals: {heartRate: 112, bloodPressure: 118/70, respiratoryRate: 20, oxygenSaturation: 98, temperature: 39.2}

symptoms:
  headache:
    answer: Yeah. My head's killing me. | It's pounding.
    onset: Yesterday afternoon. | About four yesterday.
    onset-speed: It built up over hours. Just a dull ache to begin with. | Slowly, over hours.
    trigger: I was in the library. Nothing happened. | Just reading.
    site: Everywhere. My whole head. | All over.
    radiation: Down the back of my head, towards my shoulders. | Towards my shoulders.
    character: Pounding. Like it's too big for my skull. | A massive pressure.
    severity: Nine out of ten. | Nine, now.
    timing: All the time. It doesn't stop. | Constant.
    progression: Worse and worse, all night. | Way worse than last night.
    aggravating: Moving. Every bump in the taxi. | Any movement.
    relieving: Nothing. Curling up, a bit. | Only staying curled up.
    positional: It's bad whichever way I lie. | No position helps much.
    pleuritic: Coughing makes my head explode. | Worse if I cough.
    treatments-tried: Paracetamol at midnight. Did nothing. | Only paracetamol.
    previous-episodes: Never. No hangover's been like this. | First time.
  fever:
    answer: I've been burning up, then shivering. | Burning up all night.
    onset: Since last night, about eight. | Last evening.
    severity: No thermometer. Really hot, though. | I couldn't measure it.
    timing: It hasn't gone away. | Constantly.
  neck-stiffness:
    answer: My neck's really stiff. I couldn't look down to do my laces. | So stiff I can't look down.
    onset: Since the middle of the night. | About three this morning.
    progression: It's getting tighter. | Worse now.
  photophobia:
    answer: Light really hurts. I can't even look at my phone. | Light hurts my eyes.
    onset: Since last night. | Late last night.
  rash:
    answer: There's a few tiny purple dots on my ankles. I saw them getting dressed. | Some purple dots on my ankles.
    onset: This morning. They weren't there last night. | An hour ago.
    character: Flat, like pen marks. They don't itch, and they didn't rub off. | Flat little marks that don't rub off.
    progression: I haven't looked since. | I don't know if there's more.
  nausea-vomiting:
    answer: I threw up twice in the night. | Been sick twice.
    onset: From about two. | In the early hours.
  confusion:
    answer: I know where I am. I'm just so sleepy. My mate had trouble waking me. | Really sleepy, but not muddled.
    onset: This morning. | Since I woke.
  muscle-aches:
    answer: My legs ache. Everything does. | I ache all over.
    onset: Last night. | Since yesterday evening.
  sore-throat:
    answer: My throat was a bit scratchy. It's nearly gone. | A slight sore throat.
    onset: Three days ago. | A few days back.
  fatigue:
    answer: I've got nothing. I can barely sit up. | Totally drained.
    onset: Since last night. | Overnight.
  sweating:
    answer: I've been sweating loads. | Really sweaty.
    onset: Overnight. | Last night.

answers:
  complaint: My head's so bad. I feel dreadful. | Terrible headache. I feel awful.
  tell-more: I've never felt this ill. I just want to lie here. | I feel really, really rough.
  itch: Nothing itches. | No itching.
  ideas: Flu? My mate thought it was a hangover. | Bad flu, maybe.
  concerns: I'm scared. Can someone ring my mum? | It feels like something bad.
  expectations: Just stop my head hurting. | Something for the pain.
  impact: I could hardly get down the stairs. | I can't do anything.
  night-sweats: I sweated through last night. Never before that. | Only last night.
  vomit-content: Just food and water came up. | No blood or anything.
  appetite: I can't eat. Not since lunch yesterday. | No appetite.
  fluid-intake: Only sips since last night. | Barely anything.
  sleep: I hardly slept, with the pain. | An awful night.
  concentration: I can't concentrate on anything. | It's hard to think.
  back-pain: My back aches if I bend forward. | A bit, when I bend.
  calf-pain: Both legs just ache, like the rest of me. | Only general aching.
  seizure: No fits. My mate would've said. | No, none.
  weakness: No weakness. I can move everything. | Both sides work.
  speech: My speech is fine. | I can talk okay.
  vision: I can see okay. | Nothing's blurred.
  ear-pain: No earache. | My ears are fine.
  hearing: I can hear normally. | Hearing's fine.
  cough: No cough. | I'm not coughing.
  injury: I haven't hit my head. | No knocks.
  recent-illness: Just a scratchy throat a few days ago. | Only a slight throat thing.
  medical-history: Nothing. I'm never ill. | No conditions.
  surgery: No operations. | None.
  medication: I'm not on anything. | No tablets.
  supplements: Only that paracetamol. | Just paracetamol.
  antibiotics: No antibiotics. | I haven't had any.
  allergies: No allergies. I've had penicillin before. | None.
  immunisation: I had the baby ones. I missed the teenage jab at school, and never booked it. | I missed the teenage one.
  family-history: Everyone's healthy. | Nothing in the family.
  smoking: I vape when I'm out. | Just vaping, sometimes.
  alcohol: Six or so pints at weekends. Nothing since Saturday. | Only at weekends.
  recreational-drugs: No drugs. Honestly. | I don't take anything.
  occupation: First-year student. Geography. | I'm at uni.
  living-situation: I live in halls. Twelve of us share a kitchen. | In halls, with eleven others.
  sick-contacts: Loads of people in my halls have colds. Nobody's like this. | Just colds, in halls.
  support: My mate's here. My parents are two hours away. | My friend, for now.
  travel: I've not been abroad. | No travel.
  diet: Pasta, mostly. | Student food.
  driving: I haven't passed my test. | I don't drive.
  sexual-history: One girlfriend, since October. We use condoms. | Just my girlfriend.
  urine-flow: I've only peed once since last night. | Less than normal.
  thirst: My mouth's really dry. | Yeah, thirsty.

findings:
  fever:
    label: Fever with shivering
    weight: 2
    topics: [fever]
    tells: [burning up]
    why: Fever with a severe headache is an intracranial infection until shown otherwise.
    question: Have you had a fever?
    nudge: Ask whether he has felt hot or cold.
    direction: It divides the dangerous headaches into two groups.
  neck:
    label: A stiff neck
    weight: 3
    topics: [neck-stiffness]
    tells: [stiff]
    why: Inflamed meninges resist stretching.
    question: How does your neck feel?
    nudge: Ask about his neck.
    direction: Flu makes muscles ache, but should not stop a movement.
  light:
    label: Photophobia
    weight: 1
    topics: [photophobia]
    tells: [light really hurts, light hurts]
    why: It is a further sign of meningeal irritation.
    question: Does light bother you?
    nudge: Wonder why his hood is up, and ask.
    direction: Sensitivity to his surroundings is a clue to what is irritated.
  rash:
    label: New purple spots on the ankles
    weight: 3
    topics: [rash]
    tells: [purple dots]
    why: Petechiae with fever suggest meningococci in the blood.
    question: Have you noticed a rash?
    nudge: Ask whether he has seen anything on his skin.
    direction: The most urgent sign can be hidden under clothes.
  drowsy:
    label: Unusually sleepy
    weight: 2
    topics: [confusion]
    tells: [sleepy]
    why: Drowsiness favours a bacterial cause over a viral one and may progress quickly.
    question: Have you been confused or drowsy?
    nudge: Check how alert he has been.
    direction: A change in alertness shows how fast you have to move.
  gradual:
    label: Built up over hours
    weight: 1
    topics: [headache.onset-speed]
    tells: [over hours]
    why: A gradual build argues against a subarachnoid bleed.
    question: Did the headache come on suddenly or gradually?
    nudge: Establish how fast the pain arrived.
    direction: Seconds and hours point to different causes.
  halls:
    label: Lives in student halls
    weight: 1
    topics: [living-situation, sick-contacts]
    tells: [halls]
    why: Close living spreads meningococci, and identifies who needs prophylaxis.
    question: Who do you live with?
    nudge: Ask where he lives, and with whom.
    direction: His surroundings matter for him and for other people.
  unvaccinated:
    label: Missed his teenage vaccination
    weight: 1
    topics: [immunisation]
    tells: [teenage]
    why: He lacks the MenACWY protection offered at about fourteen.
    question: Are your vaccinations up to date?
    nudge: Ask about his jabs.
    direction: A gap in protection changes the odds.

examination:
  meningism:
    finding: The neck is rigid to flexion. Marked photophobia. Kernig's sign positive.
    required: It confirms meningeal irritation.
    nudge: See whether his chin will reach his chest.
  skin:
    finding: Eight petechiae of 1 to 2 mm around the ankles, which do not blanch. No larger purpura, and no new spots during the examination.
    required: A non-blanching rash points to meningococcal disease.
    nudge: Undress him and look at all of his skin.
  cognition:
    finding: Tired and slow to answer, but his eyes open spontaneously and he is fully oriented. GCS 15.
    required: His conscious level decides whether lumbar puncture is safe.
    nudge: Record his conscious level formally.
  general: {finding: "Flushed, hot and ill-looking. Curled up, shielding his eyes. A few dark spots at the ankles."}
  hydration: {finding: Dry lips. Hands warm. Capillary refill 2 seconds.}
  eyes: {finding: Photophobic. Pupils equal and reactive. Discs sharp.}
  ent: {finding: Mildly red pharynx. Drums normal. No mastoid or sinus tenderness.}
  spine: {finding: Flexing the neck or raising a straight leg causes pain. No bony tenderness.}
  gait: {finding: Too unwell to walk. Finger-nose testing accurate.}

values: {white-cells: 19.4, crp: 168, lactate: 1.9, glucose: 6.6, sodium: 134, platelets: 182, procalcitonin: 9.5, csf-pressure: 29, csf-white-cells: 3200, csf-protein: 2.4, csf-glucose: 1.1, d-dimer: 1150, fibrinogen: 5.2}

tests:
  blood-cultures:
    essential: They identify the organism, and take only a moment before antibiotics.
    nudge: Take cultures as the cannula goes in.
    report: Gram-negative diplococci in both bottles.
  lumbar-puncture:
    essential: It confirms the diagnosis. He has no shock, spreading purpura or sign of raised pressure, but it must not delay antibiotics.
    alternatives: [meningococcal-pcr]
    nudge: If it is safe, sample the fluid around his spinal cord.
    report: Turbid fluid, with 92% neutrophils. Gram-negative diplococci seen. No xanthochromia. Viral PCR negative.
  fbc:
    essential: It shows the response to infection and checks the platelets.
    nudge: Check his white cells and platelets.
  coagulation:
    essential: Petechiae may herald disseminated coagulation, which would rule out a puncture.
    nudge: Know his clotting before any procedure.
  meningococcal-pcr:
    reasonable: It stays positive after antibiotics.
    report: Neisseria meningitidis DNA detected, group W.
  throat-swab:
    reasonable: It may grow the organism for typing.
    report: Neisseria meningitidis grown. No group A streptococcus.
  ct-head:
    reasonable: It is often requested for a drowsy patient. With a GCS of 15 and no focal sign it is not needed before puncture, and it must never delay antibiotics.
  mri-head:
    inappropriate: It adds nothing now and delays treatment.
    report: Thin enhancement over the surface of the brain. The temporal lobes are normal.
    picture: none
reasonableTests: [procalcitonin, respiratory-virus-swab, chest-xray, fibrinogen, group-and-save, urinary-antigens, abg, urine-culture, dilated-fundoscopy, ebv-test, creatine-kinase]

diagnosis:
  title: Bacterial meningitis
  code: G00
  synonyms: [meningitis, meningococcal meningitis, meningococcal disease, invasive meningococcal disease, pyogenic meningitis, meningococcal sepsis, meningococcal septicaemia]
  giveaways: [meningococcal, Neisseria]
  for:
    finding.fever: Fever
    finding.neck: Neck stiffness
    finding.rash: Petechiae
    test.lumbar-puncture: Neutrophils and a low glucose

rivals:
  - title: Subarachnoid haemorrhage
    for: {exam.meningism: Meningism}
    against: {finding.gradual: Gradual onset, finding.fever: High fever}
  - title: Viral meningitis
    for: {finding.light: Photophobia with fever}
    against: {exam.skin: Petechiae, test.lumbar-puncture: Turbid fluid with organisms}
  - title: Influenza
    for: {answer.muscle-aches: Aching and fever}
    against: {exam.meningism: A rigid neck, answer.cough: No cough}

management:
  actions:
    antibiotic:
      label: Give intravenous ceftriaxone within the hour
      weight: 3
      wordings: [ceftriaxone, cefotaxime, IV antibiotics, benzylpenicillin, cephalosporin]
    steroid:
      label: Give dexamethasone with the first dose, until the organism is known
      weight: 2
      wordings: [dexamethasone, steroids, corticosteroid, dex]
    support:
      label: Support his circulation and involve seniors early
      weight: 2
      wordings: [IV fluids, critical care, ICU, senior review, sepsis six, neuro obs]
    isolate:
      label: Isolate with droplet precautions
      weight: 1
      wordings: [isolate, side room, droplet precautions, isolation]
    notify:
      label: Notify the health protection team today
      weight: 2
      wordings: [notify, public health, health protection, UKHSA, notifiable]
    contacts:
      label: Arrange prophylaxis for close contacts
      weight: 3
      wordings: [ciprofloxacin, contact tracing, close contacts, rifampicin, chemoprophylaxis]
  harmful:
    home:
      label: Sending him home
      penalty: 3
      why: Untreated, he could die today.
      wordings: [discharge home, send home, manage as an outpatient]
    triptan:
      label: Treating it as migraine
      penalty: 2
      why: It wastes the hour that matters most.
      wordings: [sumatriptan, triptan]
  modelPlan: Cultures, then IV ceftriaxone 2 g at once with dexamethasone, reviewed when the organism is confirmed. IV fluids, neuro obs and early critical care review. Isolate with droplet precautions. Notify the health protection team, who will arrange ciprofloxacin for close contacts. Hearing test after recovery.

hints:
  thinking:
    - needs: []
      leadsTo: finding.neck
      text: A severe headache in someone who looks this ill needs its red flags checked one by one. Begin just below the head.
    - needs: [finding.neck]
      leadsTo: finding.rash
      text: A neck like that shortens the list. His skin may shorten it further.
    - needs: [finding.neck, finding.fever]
      leadsTo: test.lumbar-puncture
      text: Decide which sample would prove it, and remember that treatment does not wait for proof.
  historyDone: This has moved from nothing to drowsiness in less than a day. Think which infections travel at that speed among young people.
  examinationDone: Spots that stay under pressure are blood outside the vessels. Put them beside what you found in his neck.
  investigationsDone: Look at which cells are in the fluid, and compare its sugar with that of his blood.

teaching: Fever, headache, neck stiffness and altered alertness are the warning combination, but many patients lack one of them. Undress the patient to look for petechiae. Give ceftriaxone within an hour of arrival, and do the lumbar puncture first only if it is safe and causes no delay. CT is not routine. Notify on suspicion, so that contacts are protected.
