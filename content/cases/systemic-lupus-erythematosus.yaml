format: 1
id: eleni-thornton
title: Achy and run down
specialty: Rheumatology
difficulty: 3
presentation: aches-and-pains
hintPool: 5

patient: {name: Eleni Thornton, age: 28, sex: female, manner: anxious}
setting: Outpatient clinic, 10:30
briefing: Referred after three visits to her GP with aches and tiredness, which were put down to a virus. She is carefully made up, and is twisting the appointment letter in her lap.
vitals: {heartRate: 88, bloodPressure: 142/90, respiratoryRate: 16, oxygenSaturation: 98, temperature: 37.6}

topics:
  raynauds:
    name: Circulation in the fingers
    examples: [Do you have Raynaud's?, Any Raynaud's phenomenon?, Do you have poor circulation in your hands?]

symptoms:
  joint-pain:
    answer: Yes, my joints ache nearly all the time. I feel about ninety. | They ache, and I don't know why.
    onset: It started about four months ago. | Four months, roughly.
    onset-speed: It came on over a couple of weeks. | Fairly gradually.
    trigger: It began just after our honeymoon in Crete. I'd been out in the sun all day, every day. | After a fortnight in the sun.
    site: My fingers and wrists on both sides, and sometimes my knees. | Hands, wrists and knees.
    radiation: It flits about. One week it's my wrists, and the next my knees. | It moves from joint to joint.
    character: A dull, fluey ache. | Like the ache you get with flu.
    severity: Four or five out of ten. It's feeling so ill with it that's worse. | About five.
    timing: Most days, with bad patches that last a week or two. Mornings are worse. | It flares up and dies down.
    progression: Each bad patch is a bit worse than the last. That's not good, is it? | It's getting worse overall.
    aggravating: This sounds mad, but I'm always worse after I've been in the sun. | Being in the sun.
    relieving: Moving about helps a bit, and so does a warm bath. | Gentle movement.
    exertional: It's a little better once I'm moving. | Activity eases it slightly.
    treatments-tried: I've tried ibuprofen a few times, and it helps a little. | Only some ibuprofen.
    previous-episodes: No, I was completely well before. | Never before.
  rash:
    answer: I get a red rash across my cheeks and nose whenever I've been in the sun. It lasts for days, so I cover it up. | A rash on my cheeks, after being in the sun.
    onset: It first came four months ago, on holiday. | Four months ago.
    site: Both cheeks and the bridge of my nose, and a bit on my chest. | My face, mainly.
    character: Red and slightly raised. It feels hot, and there are no pimples. | Flat-ish and red.
    aggravating: Sunshine, even through a window. | Daylight.
  mouth:
    answer: I keep getting ulcers on the roof of my mouth. They hardly hurt, which is odd. | Ulcers, on the roof of my mouth.
    onset: For about three months. | Three months.
    timing: A new crop every few weeks. | They keep coming back.
  hair-nails:
    answer: My hair's coming out in handfuls in the shower. I'm so upset about it. | It's falling out in handfuls.
    onset: The last two months. | A couple of months.
  chest-pain:
    answer: Last month I had a sharp catch in my right side whenever I breathed in. It lasted a week, and it's gone now. | A sharp catch when I breathed, last month.
    onset: About a month ago. | Four weeks back.
    pleuritic: Yes, it was only when I breathed in or laughed. | On every deep breath.
    site: Low on the right side of my chest. | The right side.
  urine-appearance:
    answer: My wee's been frothy, like washing-up water. Does that mean something? | It's frothy.
    onset: About three weeks. | The last few weeks.
  urinary:
    answer: It doesn't sting, and I go as often as usual, but my wee's been frothy. | Normal, except that it's frothy.
    onset: Three weeks or so. | A few weeks.
  leg-swelling:
    answer: My ankles are a bit puffy by the evening. My socks leave marks. | Both ankles, a little.
    onset: The last fortnight. | Two weeks.
  colour-change:
    answer: My fingers go dead white in the cold, then blue, then red. | My fingers turn dead white when I'm cold.
    onset: Since the autumn. | A few months.
  temperature-intolerance:
    answer: The cold turns my fingers dead white, but otherwise I cope with it. | Only my fingers, which go dead white.
    onset: A few months. | Since the autumn.
  fatigue:
    answer: I'm exhausted, however much I sleep. I go to bed at eight. | Utterly exhausted.
    onset: Four months. | Since it all began.
    progression: It's getting worse. | Worse lately.
  fever:
    answer: I get slight temperatures in the evenings, about thirty-seven point eight. I check a lot. | Mild ones, on and off.
    onset: For two or three months. | A couple of months.
  stiffness:
    answer: My hands are stiff for about half an hour in the morning. | Half an hour or so.
    onset: About four months. | Since the aching began.
  muscle-aches:
    answer: My muscles ache too, as if I've got flu. | A general achiness.
    onset: The same four months. | All along.
  weight-change:
    answer: I lost about three kilos without trying, though a bit has come back this month. | Down a few kilos.
    onset: Over the four months. | Since the summer.
  lumps:
    answer: The glands in my neck go up and down. They're only small. | Little glands in my neck.
    onset: On and off for three months. | A few months.
  appetite:
    answer: I'm not as hungry as I was. | It's a bit down.
    onset: A few months. | Since this started.

answers:
  complaint: I ache all the time and I feel so run down. I know it sounds vague, but something's wrong. | I'm achy and worn out, and it won't go.
  tell-more: Everyone says it's a virus, or stress. I've started to think I'm imagining it. | I just don't feel like myself any more.
  ideas: I keep thinking it's leukaemia. | Some kind of blood cancer.
  concerns: We want to try for a baby next year. I'm scared I won't be able to. | Whether I can have children.
  expectations: I want someone to believe me and do proper tests. | An answer, really.
  impact: I've gone down to three days a week, and I never see my friends. | I can barely work.
  local-swelling: My joints hurt far more than they show. They don't really swell. | No real swelling.
  red-eye: No, my eyes aren't red or dry. | My eyes are fine.
  breathlessness: No, I'm not short of breath. | My breathing's fine.
  haematuria: I haven't seen any blood in my wee. | No blood.
  headache: No, I don't get headaches. | No headaches.
  seizure: No, I've never had a fit. | Never.
  weakness: No, I can climb stairs and lift my arms fine. | I'm tired, not weak.
  night-sweats: No, I don't wake up drenched. | I don't sweat at night.
  sleep: I sleep ten hours and wake up tired. | Lots, but it doesn't help.
  mood: I get tearful about it, but I still enjoy things when I've the energy. | Upset rather than depressed.
  anxiety: I'm very anxious about this. I wasn't a worrier before. | Only about my health.
  stress: The only stress is being ill. | Life was lovely until this.
  recent-illness: They said it was a virus, but I never had a cold or a sore throat. | No actual infection.
  sore-throat: No, my throat's not been sore. | No sore throat.
  bites: No, I had no tick bites. | No bites.
  new-products: I've changed all my face creams in case, and it made no difference. | Nothing new before it started.
  clot-history: No, I've never had a clot. | No clots.
  last-period: My last period was two weeks ago. | A fortnight ago.
  periods: My periods are regular and light. | They're normal.
  pregnancy: I'm not pregnant, but we'd like to try next year. | Not at the moment.
  contraception: I take the combined pill, and have for six years. | The combined pill.
  obstetric-history: I've never been pregnant, so no miscarriages. | No pregnancies.
  medical-history: I've never had anything wrong with me before. | No conditions.
  blood-pressure: My blood pressure's always been normal at my pill checks. | It's never been high.
  surgery: I've had no operations. | None.
  previous-care: I've seen my GP three times. A glandular fever test was negative. | Three GP visits.
  medication: I only take the combined pill. Nothing for acne or anything else. | Just the pill.
  anti-inflammatories: I take ibuprofen once or twice a week. | Only now and then.
  supplements: I take a multivitamin, and the odd ibuprofen. | A multivitamin.
  allergies: I've no allergies. | None.
  family-history: Mum has an underactive thyroid, and my cousin has type 1 diabetes. | Thyroid trouble and diabetes.
  smoking: I've never smoked. | I don't smoke.
  alcohol: I have a glass of wine or two a week. | Very little.
  recreational-drugs: No, I've never taken drugs. | Never.
  diet: I eat healthily. I've tried cutting out dairy, and it did nothing. | A balanced diet.
  occupation: I'm a dental nurse. | I work at a dentist's.
  living-situation: I live with my husband. We got married in the summer. | With my husband.
  support: My husband's been wonderful. | I have my husband.
  travel: We went to Crete four months ago. Nowhere tropical. | Only Crete.
  immunisation: I've had all my jabs, including hepatitis B for work. | All up to date.
  sexual-history: I've only been with my husband for the last six years. | Just my husband.
  driving: I drive to work. | Yes, I drive.
  photophobia: Light doesn't hurt my eyes. But my skin and joints flare up whenever I've been in the sun. | It's not my eyes. I'm just ill after being in the sun.
  raynauds: My fingers go dead white in the cold, and then blue. Is that what that is? | They turn dead white when I'm cold.

findings:
  photosensitive:
    label: Flares after sunlight
    weight: 3
    topics: [rash, joint-pain.aggravating, joint-pain.trigger, photophobia]
    tells: [in the sun]
    why: Ultraviolet light triggers both the malar rash and systemic flares.
    question: Have you had any rashes?
    nudge: Ask about her skin, and anything that upsets it.
    direction: Aching with few joint signs should send you to other organs.
  ulcers:
    label: Recurrent palatal ulcers
    weight: 2
    topics: [mouth]
    tells: [roof of my mouth]
    why: Painless ulcers of the hard palate are characteristic.
    question: Have you had any mouth ulcers?
    nudge: Ask about the inside of her mouth.
    direction: Small mucosal complaints count when you are adding up systems.
  hair:
    label: Diffuse hair loss
    weight: 1
    topics: [hair-nails]
    tells: [hair's coming out]
    why: Non-scarring alopecia tracks disease activity.
    question: Have you noticed any change in your hair?
    nudge: Ask about her hair and nails.
    direction: People seldom mention such things unless they are asked.
  serositis:
    label: A week of pleuritic pain
    weight: 2
    topics: [chest-pain]
    tells: [sharp catch]
    why: Pleurisy is a common form of serositis, and features need not occur together.
    question: Have you had any chest pain?
    nudge: Review her chest, including symptoms that have come and gone.
    direction: A relapsing illness may visit different organs at different times.
  kidney:
    label: Frothy urine
    weight: 3
    topics: [urine-appearance, urinary]
    tells: [frothy]
    why: Proteinuria signals nephritis, which is painless and threatens the kidneys.
    question: Has your urine looked any different?
    nudge: Her blood pressure is high for her age. Ask about her urine.
    direction: The organ at most risk may be one that does not hurt.
  fingers:
    label: Fingers blanch in the cold
    weight: 1
    topics: [colour-change, temperature-intolerance, raynauds]
    tells: [dead white]
    why: New Raynaud's phenomenon in an adult suggests connective tissue disease.
    question: Do your fingers ever turn pale or blue?
    nudge: Ask how she reacts to the cold.
    direction: Small blood vessels can give away a systemic illness.
  fevers:
    label: Months of low-grade fever
    weight: 1
    topics: [fever]
    tells: [slight temperatures]
    why: Fever shows systemic inflammation, and does not fit fibromyalgia or stress.
    question: Have you had any fevers?
    nudge: Check for constitutional upset, such as her temperature.
    direction: An objective symptom helps when others have been dismissed.
  oestrogen:
    label: Takes the combined pill
    weight: 1
    topics: [contraception, medication]
    tells: [combined pill]
    why: Oestrogen is unsuitable with active nephritis or hypertension, yet she needs reliable contraception during treatment.
    question: Do you use any contraception?
    nudge: Ask about contraception.
    direction: It will affect which treatments are safe.

examination:
  skin:
    finding: Under her make-up, raised erythema covers both cheeks and the bridge of the nose, sparing the nasolabial folds. Diffusely thin hair without scarring. No plaques or nail pits.
    required: The distribution of the rash is close to diagnostic.
    nudge: Look at her face and scalp with the make-up removed.
  joints:
    finding: Both wrists and several MCP and PIP joints are tender, with little swelling and no deformity. Full movement.
    required: Much pain with little synovitis separates this from rheumatoid arthritis.
    nudge: Examine the joints that hurt.
  cardiovascular:
    finding: Pulse 88 and regular. JVP not raised. No rub or murmur. Mild pitting oedema of both ankles.
    required: It looks for pericarditis, a murmur and fluid retention.
    nudge: Listen to her heart and press on her ankles.
  ent:
    finding: Two shallow, painless ulcers on the hard palate. Ears and tonsils normal.
  general:
    finding: Tired, with slightly pale conjunctivae. No jaundice or clubbing.
  lymph-nodes:
    finding: A few soft, mobile cervical nodes under 1 cm. None elsewhere.
  legs:
    finding: Mild pitting oedema of both ankles. Calves soft and equal. Pulses present.

values: {haemoglobin: 104, mcv: 87, white-cells: 3.1, neutrophils: 2.0, lymphocytes: 0.7, platelets: 128, esr: 68, crp: 6, creatinine: 92, urea: 6.9, albumin: 30, anti-dsdna: 210, c3: 0.42, c4: 0.06, urine-pcr: 210, igg: 19.5}

tests:
  ana:
    essential: It is positive in nearly every case, so it is the screening test.
    nudge: Send the screening autoantibody for multisystem disease.
    report: ANA positive at 1 in 1280, homogeneous pattern. Anti-Sm positive. Anti-Ro and anti-La negative.
  urinalysis:
    essential: It is the quickest way to find nephritis.
    alternatives: [urine-pcr, urine-acr]
    nudge: Do not let her leave without a dipstick.
    report: Protein +++, blood ++. Leucocytes, nitrites, glucose and ketones negative.
  anti-dsdna:
    essential: It is specific, and rises with renal activity.
    alternatives: [complement]
    nudge: Add a more specific immune test that also tracks activity.
  fbc:
    essential: Cytopenias are part of the disease.
    nudge: Look at all three cell lines.
  urea-electrolytes:
    essential: Renal function decides the urgency.
    nudge: Measure her kidney function.
  urine-culture:
    reasonable: It excludes infection and looks for casts.
    report: Dysmorphic red cells and a few red cell casts. No growth.
  kidney-biopsy:
    reasonable: The class of nephritis decides the immunosuppression.
    report: Focal proliferative glomerulonephritis, with deposits of IgG, IgA, IgM, C3 and C1q.
  skin-biopsy:
    inappropriate: Serology gives the answer without a facial scar.
    report: Interface dermatitis, with a band of immunoglobulin at the basement membrane.
  blood-film:
    reasonable: Three low cell lines deserve a film.
    report: Few lymphocytes and mildly reduced platelets. No blasts or fragments.
  bone-marrow-biopsy:
    inappropriate: The cytopenias are mild and have an immune explanation.
  ambulatory-bp:
    reasonable: It confirms the raised pressure, but should not delay treatment.
    report: Daytime average 140/88, with little fall at night.
reasonableTests: [complement, urine-pcr, urine-acr, antiphospholipid, rheumatoid-factor, anti-ccp, anca, creatine-kinase, chest-xray, hand-xray, ultrasound-renal, ultrasound-joint, direct-antiglobulin, ferritin, b12-folate, vitamin-d, immunoglobulins, hepatitis-serology, ebv-test, igra, echocardiogram, lipids, iron-studies, reticulocytes, ldh, haptoglobin, urate, cmv-serology, serum-hcg]

diagnosis:
  title: Systemic lupus erythematosus
  code: M32
  synonyms: [SLE, lupus, systemic lupus, lupus nephritis]
  giveaways: [butterfly, hydroxychloroquine]
  for:
    finding.photosensitive: Photosensitive facial rash
    finding.ulcers: Palatal ulcers
    finding.kidney: Proteinuria
    test.anti-dsdna: High anti-dsDNA

rivals:
  - title: Rheumatoid arthritis
    for: {answer.joint-pain.site: Symmetrical hand pain}
    against: {exam.joints: Little synovitis, finding.kidney: Renal disease, test.anti-ccp: Negative anti-CCP}
  - title: Fibromyalgia
    for: {answer.fatigue: Aching with unrefreshing sleep}
    against: {finding.fevers: Fevers, test.fbc: Cytopenias}
  - title: Hodgkin lymphoma
    for: {finding.fevers: Fever with nodes and weight loss}
    against: {exam.lymph-nodes: Only small soft nodes, test.ana: Strongly positive ANA}

management:
  actions:
    hcq:
      label: Start hydroxychloroquine
      weight: 3
      wordings: [hydroxychloroquine, HCQ, antimalarial, Plaquenil]
    renal:
      label: Refer urgently to nephrology for a biopsy
      weight: 3
      wordings: [renal biopsy, kidney biopsy, nephrology, renal team, nephrologist]
    suppress:
      label: Give steroid and an immunosuppressant for the nephritis
      weight: 3
      wordings: [prednisolone, steroids, mycophenolate, MMF, immunosuppression, cyclophosphamide]
    pressure:
      label: Lower blood pressure and proteinuria
      weight: 1
      wordings: [ACE inhibitor, ramipril, ARB, blood pressure control]
    sun:
      label: Advise sun protection
      weight: 2
      wordings: [sunscreen, sun protection, avoid sun, sunblock, SPF]
    family-planning:
      label: Change the pill and plan any pregnancy
      weight: 2
      wordings: [stop combined pill, stop COCP, contraception, preconception counselling, delay pregnancy, coil]
  harmful:
    nsaid:
      label: Prescribing regular NSAIDs
      penalty: 2
      why: They may worsen her nephritis and blood pressure.
      wordings: [naproxen, ibuprofen, NSAID, diclofenac]
  modelPlan: Start hydroxychloroquine and prednisolone. Discuss with nephrology today for an urgent renal biopsy, then mycophenolate according to the class. Stop the combined pill and offer a coil. Start ramipril after a negative pregnancy test, explaining that it and mycophenolate can harm a fetus. Check antiphospholipid antibodies, and delay pregnancy until she is in remission on safe drugs. Advise high-factor sunscreen. Use paracetamol for pain.

hints:
  thinking:
    - needs: []
      leadsTo: finding.photosensitive
      text: When someone feels far more ill than their joints look, review every system. The skin is a good place to start.
    - needs: [finding.photosensitive]
      leadsTo: finding.ulcers
      text: Two systems are involved. Keep counting, with the linings of the mouth and chest next.
    - needs: [finding.photosensitive, finding.ulcers]
      leadsTo: test.urinalysis
      text: A multisystem illness is judged by its worst organ, and the kidney suffers silently.
  historyDone: Joints, skin, mouth, pleura and kidney are all involved in a young woman. Prefer one process to five.
  examinationDone: Note what the facial redness spares, how little the joints swell, and that she is holding fluid.
  investigationsDone: The antibodies are directed at the cell nucleus and the counts are low. The urine tells you how urgent this is.

teaching: Lupus is found by a review of systems, since patients seldom connect aching with rashes, ulcers, hair loss and pleurisy. A high ESR with a near-normal CRP, lymphopenia and low complement are typical. ANA screens and anti-dsDNA confirms. Always measure blood pressure and dip the urine, because nephritis is silent and needs biopsy. Nearly everyone should take hydroxychloroquine, protect their skin and plan pregnancy.
