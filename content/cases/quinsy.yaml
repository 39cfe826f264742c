format: 1
id: bilal-fenwick
title: A really sore throat
specialty: Eyes and ENT
difficulty: 2
presentation: sore-throat
hintPool: 4
patient: {name: Bilal Fenwick, age: 25, sex: male, manner: in-pain}
setting: Urgent treatment centre, 19:05
briefing: Brought in by his girlfriend. He looks miserable and keeps his answers short.
vitals: {heartRate: 106, bloodPressure: 122/74, respiratoryRate: 18, oxygenSaturation: 98, temperature: 38.7}

topics:
  mouth-opening:
    name: Opening the mouth
    examples: [Can you open your mouth?, Can you open your mouth fully?, How wide can you open your mouth?, Is it hard to open your mouth?, Any trismus?]

symptoms:
  sore-throat:
    answer: Throat's agony. | Worst sore throat I've had.
    onset: Six days ago. Got really bad two days ago. | Six days. Bad for two.
    onset-speed: Slowly at first. Then it took off. | Over a few days.
    trigger: Nothing. Started like any sore throat. | Just came on.
    site: Was both sides. Now it's all on the left. | All on the left now.
    radiation: Shoots into my left ear. | Up to my left ear.
    character: Throbbing. Like something's going to burst. | Throbs, with pressure.
    severity: Nine out of ten. | Nine.
    timing: Constant. No break. | All the time.
    progression: Much worse since it went all on the left. | Worse by the hour, all on the left.
    aggravating: Swallowing. Talking. | Any swallow.
    relieving: Nothing now. | Nothing helps.
    treatments-tried: Paracetamol and ibuprofen, till yesterday. Gargled salt water. No good. | Painkillers and gargles. Useless.
    previous-episodes: Bad tonsils about once a year. Never like this. | Sore throats, yes. Not this.
  swallowing:
    answer: Can hardly swallow. I'm spitting out my own saliva. | Hurts too much. I'm spitting it out.
    onset: Since last night. | About a day.
    progression: Food first. Now even water. | Getting worse.
    severity: A sip, if I force it. | Barely anything.
  mouth:
    answer: Can't open my mouth properly. Teeth are fine, no ulcers. | Can't open my mouth wide.
    onset: Since yesterday. | A day.
    severity: Couldn't get a toothbrush in. | About two fingers.
  jaw-scalp:
    answer: Jaw's tight and sore. Can't open my mouth properly. | Can't open my mouth to chew.
    onset: Yesterday. | A day or so.
  voice-change:
    answer: Voice has gone thick. Like talking with a mouthful. | Sounds like I've a mouthful.
    onset: Since this morning. | Today.
  speech:
    answer: Words are fine. Just sounds like I've a mouthful. | Thick, like a mouthful of food.
    onset: Today. | Since I got up.
  ear-pain:
    answer: Left ear aches when I swallow. Nothing coming out. | Aching in my left ear.
    onset: Two days. | Day before yesterday.
  fever:
    answer: Burning up, then shivering. | Burning up, yeah.
    onset: Four days. Worse today. | About four days.
  lumps:
    answer: Sore gland under my jaw. Nowhere else. | One, under the jaw.
    onset: Three days. | A few days.
  neck-stiffness:
    answer: Neck's sore under the jaw. I can turn it, though. | Sore, not stiff.
    onset: Couple of days. | Two days.
  appetite:
    answer: Not eaten since yesterday morning. | Can't face food.
    onset: Two days. | Since it got bad.
  thirst:
    answer: Thirsty. Lips are dry. | Parched.
    onset: All today. | Since last night.
  fatigue:
    answer: Feel wrecked. | Drained.
    onset: Few days. | Three days or so.
  sleep:
    answer: No sleep. Pain keeps me up. | Barely slept.
    onset: Two nights. | Last two nights.
  sweating:
    answer: Sweaty, day and night. | Sweating a lot.
    onset: Two days. | Since it got bad.
  night-sweats:
    answer: Sweated through last night. | Yeah, the last two nights.
    onset: Only two nights. | Just with this.
  urinary:
    answer: Only peed twice today. Dark. Doesn't hurt. | Not much, and dark.
    onset: Today. | Just today.
  smell-taste:
    answer: Foul taste in my mouth. | Tastes rotten.
    onset: Two days. | Since it got bad.
answers:
  complaint: My throat. It's killing me. | Really bad throat.
  tell-more: Never had pain like it. Sorry. Hurts to talk. | It's just really bad.
  ideas: Tonsils again. But worse. | An infection.
  concerns: That my throat will close up. | Choking.
  expectations: Something strong for the pain. Antibiotics. | Make it stop.
  impact: Off work three days. Just lying there. | Can't do anything.
  breathlessness: Breathing's okay. Can lie flat. | Breathing's okay.
  wheeze: Breathing's okay. No noise. | No noises. Breathing's okay.
  cough: No cough. | Not coughing.
  runny-nose: No cold. Nose is clear. | Nose is fine.
  rash: No rash. | Skin's clear.
  chest-pain: No chest pain. | Chest's fine.
  abdominal-pain: Stomach's fine. | No belly pain.
  facial-swelling: Face and tongue aren't swollen. | No swelling outside.
  urine-appearance: Pee's dark today. | Dark yellow.
  urine-flow: Peeing less today. Comes out fine. | Less than usual.
  fluid-intake: Few sips all day. I end up spitting it out. | Hardly any. Keep spitting it out.
  recent-food: Yoghurt, yesterday morning. No bones or anything. | Nothing since yesterday.
  recent-illness: Only this throat. | Nothing before this.
  medical-history: Nothing. Bad tonsils about once a year. | Just my tonsils.
  diabetes: Not diabetic. | No diabetes.
  surgery: No operations. Still got my tonsils. | None.
  medication: No regular tablets. | Nothing.
  supplements: Paracetamol and ibuprofen from the shop. | Shop painkillers.
  anti-inflammatories: Ibuprofen, three a day, till yesterday. | Some ibuprofen this week.
  antibiotics: No antibiotics. Haven't seen anyone. | None.
  allergies: Penicillin. Lips swelled and I got hives, at fifteen. | Allergic to penicillin. Lips swelled.
  family-history: Nothing in the family. | All healthy.
  smoking: Smoke ten a day. Not this week. | Ten a day, usually.
  alcohol: Don't drink. | No alcohol.
  recreational-drugs: No drugs. | None.
  occupation: Tyre fitter. | I fit tyres.
  living-situation: Live with my girlfriend. | Me and my girlfriend.
  support: Girlfriend's parking the car. | My girlfriend.
  sexual-history: Just my girlfriend. Three years. | One partner.
  sick-contacts: Nobody else is ill. | No one.
  diet: Normal food, usually. | Anything, normally.
  travel: Not been abroad. | No travel.
  immunisation: Had all my jabs. | All of them.
  driving: I drive. Not tonight. | Yeah, normally.
  mouth-opening: Can't open my mouth properly. Two fingers, about. | Can't open my mouth wide.
  movement: Can't open my mouth properly. Everything else moves. | Just can't open my mouth.
  facial-pain: Not my sinuses. Just sore round the jaw. | Only by the jaw.
findings:
  unilateral:
    label: Pain has become one-sided
    weight: 3
    topics: [sore-throat.site, sore-throat.progression]
    tells: [all on the left]
    why: A sore throat that worsens and moves to one side has formed a collection.
    question: Where exactly is the pain in your throat?
    nudge: Ask him to point to where it hurts most.
    direction: Symmetry, or the lack of it, matters in a throat.
  trismus:
    label: Cannot open his mouth fully
    weight: 3
    topics: [mouth, jaw-scalp, mouth-opening, movement]
    tells: [open my mouth]
    why: Trismus means that inflammation has reached the pterygoid muscles, beyond the tonsil.
    question: Have you had any problems with your mouth or teeth?
    nudge: Ask about his mouth and jaw.
    direction: Nearby structures show whether trouble has spread.
  drooling:
    label: Cannot swallow saliva or fluids
    weight: 2
    topics: [swallowing, fluid-intake]
    tells: [spitting]
    why: He is becoming dry and cannot take treatment by mouth.
    question: Are you able to swallow?
    nudge: Find out what he can get down.
    direction: It decides whether he can be treated at home.
  voice:
    label: Muffled voice
    weight: 2
    topics: [voice-change, speech]
    tells: [a mouthful]
    why: A swollen, immobile soft palate gives the hot-potato voice.
    question: Has your voice changed?
    nudge: Ask whether he sounds like himself.
    direction: The sound of a patient can locate a swelling.
  otalgia:
    label: Pain referred to the left ear
    weight: 1
    topics: [ear-pain, sore-throat.radiation]
    tells: [left ear]
    why: The glossopharyngeal nerve supplies both the tonsil and the middle ear.
    question: Does the pain spread anywhere?
    nudge: Check whether the pain travels.
    direction: Referred pain can confirm the source.
  airway:
    label: No difficulty breathing
    weight: 2
    topics: [breathlessness, wheeze]
    tells: [breathing's okay]
    why: Stridor or breathlessness would suggest epiglottitis, and his throat should then be left alone.
    question: Have you had any difficulty breathing?
    nudge: Before you look in, ask about his airway.
    direction: One answer would change what is safe to do next.
  fever:
    label: High fever
    weight: 1
    topics: [fever]
    tells: [burning up]
    why: A rising fever late in a sore throat suggests pus.
    question: Have you had a fever?
    nudge: Ask about his temperature over the week.
    direction: Its course shows whether he is recovering.
  allergy:
    label: Immediate allergy to penicillin
    weight: 2
    topics: [allergies]
    tells: [penicillin]
    why: The usual first-line antibiotic could cause anaphylaxis.
    question: Do you have any allergies?
    nudge: Make the safety check that comes before any prescription.
    direction: You will be prescribing shortly.
examination:
  general:
    finding: Flushed and in pain, spitting into a tissue, with a muffled voice and foul breath. No stridor, and he is not leaning forward to breathe.
    required: Airway and toxicity come first.
    nudge: Stand back and judge his airway and how ill he looks.
  ent:
    finding: The mouth opens only 2 cm. The left soft palate is red and bulging, pushing the tonsil down and inwards and the uvula to the right. Exudate on both tonsils. Floor of mouth soft, teeth sound, drums normal.
    required: The asymmetry makes the diagnosis.
    nudge: Look in his throat with a good light, comparing the sides.
  lymph-nodes:
    finding: A tender 2.5 cm left jugulodigastric node. No posterior cervical, axillary or inguinal nodes.
    required: It distinguishes a local infection from glandular fever.
    nudge: Feel for nodes.
  neck: {finding: "Tender below the left angle of the jaw. No diffuse swelling, crepitus or tenderness along the jugular vein. Full movement. Thyroid normal."}
  hydration: {finding: Dry lips and a coated tongue. Warm hands with capillary refill of 2 seconds.}
  cranial-nerves: {finding: The left side of the palate is swollen and moves poorly. Jaw opening is limited by pain. Otherwise normal.}
values: {white-cells: 17.2, crp: 164, urea: 8.3, creatinine: 96, lactate: 1.5, ketones: 0.9, procalcitonin: 0.4}
tests:
  fbc:
    essential: A neutrophilia supports a bacterial cause rather than glandular fever.
    alternatives: [crp]
    nudge: See how his white cells are responding.
  urea-electrolytes:
    essential: He has drunk almost nothing and has been taking ibuprofen.
    nudge: Check his kidneys and hydration.
  throat-swab: {reasonable: It may identify the organism but will not change tonight's treatment., report: Group A streptococcus grown.}
  nasendoscopy: {reasonable: ENT may use it to check the airway., report: The left oropharyngeal wall bulges inwards. Epiglottis and larynx normal.}
  ct-neck: {reasonable: It is kept for suspected spread to the deep neck., report: A 25 mm rim-enhancing collection beside the left tonsil. No deep extension. The jugular vein and airway are patent.}
  ultrasound-neck: {reasonable: It can show a collection., report: A 25 mm fluid pocket lateral to the left tonsil with reactive nodes.}
  neck-xray: {inappropriate: It cannot show this problem and delays his transfer.}
  ct-head: {inappropriate: His ear pain is referred and he has no neurological sign.}
reasonableTests: [ebv-test, blood-cultures, capillary-ketones, wound-swab, group-and-save, asot]
diagnosis:
  title: Quinsy
  code: J36
  synonyms: [peritonsillar abscess, quinsey, paratonsillar abscess, tonsillar abscess, PTA]
  giveaways: [abscess, peritonsillar]
  for:
    finding.unilateral: One-sided pain
    finding.trismus: Trismus
    finding.voice: Muffled voice
    exam.ent: Bulging palate and deviated uvula
rivals:
  - title: Acute tonsillitis
    for: {finding.fever: Fever and sore throat}
    against: {finding.trismus: Trismus, exam.ent: Marked asymmetry}
  - title: Epiglottitis
    for: {finding.drooling: Cannot swallow saliva}
    against: {finding.airway: No stridor, exam.ent: A visible cause in the oropharynx}
  - title: Glandular fever
    for: {exam.ent: Exudate in a young adult}
    against: {exam.lymph-nodes: Only one local node, test.fbc: Neutrophilia}
management:
  actions:
    ent: {label: Send him to ENT tonight, weight: 2, wordings: [ENT, otolaryngology, ear nose and throat, emergency admission]}
    drain: {label: Drain the collection, weight: 3, wordings: [needle aspiration, incision and drainage, aspirate, drainage, drain]}
    antibiotics: {label: Give intravenous antibiotics, weight: 2, wordings: [IV antibiotics, clindamycin, clarithromycin, metronidazole, macrolide]}
    allergy: {label: Choose an antibiotic that is not a penicillin, weight: 2, wordings: [clindamycin, clarithromycin, macrolide, avoid penicillin]}
    steroid: {label: Give a dose of dexamethasone, weight: 1, wordings: [dexamethasone, steroid, corticosteroid, dex]}
    fluids: {label: Give intravenous fluids, weight: 1, wordings: [IV fluids, rehydrate, saline, crystalloid]}
    analgesia: {label: Relieve his pain, weight: 1, wordings: [analgesia, paracetamol, Difflam, pain relief]}
    airway: {label: Watch his airway, weight: 1, wordings: [monitor airway, airway assessment, sit upright, watch for stridor]}
  harmful:
    penicillin: {label: Giving a penicillin, penalty: 3, why: It has caused angio-oedema and hives before., wordings: [benzylpenicillin, co-amoxiclav, amoxicillin, phenoxymethylpenicillin, penicillin V]}
    home: {label: Sending him home undrained, penalty: 2, why: He cannot drink and the infection can spread to the deep neck., wordings: [send home, delayed prescription, manage at home]}
  modelPlan: Transfer to ENT tonight for needle aspiration or incision and drainage. Sit upright and monitor airway. IV clindamycin in view of his allergy, one dose of dexamethasone, IV fluids and analgesia.
hints:
  thinking:
    - {needs: [], leadsTo: finding.unilateral, text: A sore throat that is this bad may have developed a complication. Ask whether it is the same on each side.}
    - {needs: [finding.unilateral], leadsTo: finding.trismus, text: "Something has localised. If it lies outside the tonsil, the muscles of the jaw will know."}
    - {needs: [finding.trismus], leadsTo: exam.ent, text: Inflammation has reached the chewing muscles. Look at the soft palate and the position of the uvula.}
  historyDone: An ordinary sore throat moved to one side, then affected his jaw and voice. Something is taking up space.
  examinationDone: Ask what could push a tonsil inwards and the uvula across.
  investigationsDone: The bloods show a bacterial process and early dehydration. Drugs alone seldom clear what is walled off.
teaching: Trismus, a muffled voice and one-sided pain separate quinsy from tonsillitis, and the uvula is pushed away from the swelling. It needs same-day drainage by ENT, with antibiotics that cover streptococci and anaerobes. Ask about breathing before examining the throat, and about allergy before prescribing.
