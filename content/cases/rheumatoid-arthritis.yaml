format: 1
id: shirin-gallagher
title: Aching joints
specialty: Rheumatology
difficulty: 1
presentation: aches-and-pains
hintPool: 3

patient: {name: Shirin Gallagher, age: 43, sex: female, manner: stoical}
setting: Outpatient clinic, 14:00
briefing: Referred by her GP with aching joints. She has come straight from work, and had already put the appointment off once.
vitals: {heartRate: 78, bloodPressure: 124/78, respiratoryRate: 14, oxygenSaturation: 98, temperature: 37.1}

topics:
  psoriasis:
    name: Psoriasis
    examples: [Do you have psoriasis?, Have you ever had psoriasis?, Any flaky patches on your elbows or scalp?]

symptoms:
  joint-pain:
    answer: My joints ache, yes. I get on with it. | They ache most of the time.
    onset: About three months now. | Twelve weeks or so.
    onset-speed: It crept in over a few weeks. | Gradually.
    trigger: Nothing that I can think of. No injury and no illness. | It just started.
    site: The knuckles and wrists of both hands, and the balls of both feet. Not my fingertips. | Both hands and both feet, the same each side.
    radiation: It stays in the joints. It doesn't shoot anywhere. | It doesn't travel.
    character: A hot, throbbing ache. Walking is like treading on pebbles. | A throbbing sort of ache.
    severity: Five out of ten. Six on a bad day. | About five.
    timing: It's there daily, and worst first thing. I'm seized up for two hours after I wake. | Every day, and I'm seized up for two hours each morning.
    progression: It's slowly getting worse. | Worse than a month ago.
    aggravating: Keeping still, oddly. Gripping things hurts too. | Rest, and gripping.
    relieving: It loosens once I get moving. Warm water helps. | It loosens with use.
    exertional: It loosens as I use them. Resting makes it worse. | Activity loosens it.
    treatments-tried: Ibuprofen helps a fair bit, until it wears off. Paracetamol does nothing. | Ibuprofen helps.
    previous-episodes: No, I've never had joint trouble before. | It's the first time.
  stiffness:
    answer: I'm seized up for a good two hours every morning. I get up at four to be ready for six. | Seized up for two hours, each morning.
    onset: For the same three months. | About three months.
    relieving: It loosens as I get going. | Moving loosens it.
    timing: Every morning, and again if I sit for long. | Daily.
  local-swelling:
    answer: My knuckles are puffy and warm. I've had to take my rings off. | They're puffy. My rings won't go on.
    onset: About two months. | Eight weeks or so.
    site: The knuckles and wrists of both hands. | Both hands.
  movement:
    answer: I can't make a proper fist, or open a jar. | My grip has gone.
    onset: The last six weeks. | A month or two.
  weakness:
    answer: My grip's poor, so I can't open a jar. It's the pain, I think. My arms and legs are strong enough. | Only my grip, with a jar or a tap.
    onset: Six weeks or so. | A month or two.
  fatigue:
    answer: I'm shattered by the afternoon, which is new. | Shattered, most days.
    onset: It came with the aching. | Three months.
  weight-change:
    answer: I've lost three or four pounds without trying. | A few pounds down.
    onset: Over the three months. | Since this began.

answers:
  complaint: My joints have been aching. My GP thought I should be seen. | It's just aching joints.
  tell-more: I assumed it would wear off, and it hasn't. I'm not one for doctors. | It's been dragging on, that's all.
  ideas: Wear and tear from work, I expect. | Overuse, I thought.
  concerns: If I can't work, the shop shuts. That's the long and short of it. | Losing the business.
  expectations: Something that keeps me working. | A treatment that lets me carry on.
  impact: I can't knead or pipe icing, and my son has to open a jar for me. | Work's hard, and I can't manage a jar or buttons.
  rash: I've had no rashes, no scaly patches, and no trouble in the sun. | No rashes or scaly patches.
  hair-nails: My hair isn't falling out, and my nails are smooth. | Both normal.
  mouth: No, I don't get mouth ulcers. | No ulcers.
  red-eye: No, my eyes aren't red or gritty. | My eyes are fine.
  colour-change: No, my fingers don't go white or blue in the cold. | No colour changes.
  fever: No, I've had no fevers. | No temperature.
  back-pain: No, my back's fine. | No back pain.
  neck-stiffness: No, my neck moves freely. | No neck trouble.
  muscle-aches: No, it's the joints, not the muscles. My shoulders and thighs are fine. | My muscles don't ache.
  numbness: No, I've no tingling in my hands. | No numbness.
  lumps: No, I've no lumps on my elbows or anywhere. | No lumps.
  breathlessness: No, my breathing's fine. | I'm not breathless.
  cough: No, I've no cough. | No cough.
  chest-pain: No, I've had no chest pain. | None.
  diarrhoea: No, my bowels are normal. | No diarrhoea.
  bowel-habit: My bowels are regular. | No change.
  heartburn: No, the tablets haven't upset my stomach. | No indigestion.
  sleep: The aching wakes me towards morning. | A bit broken.
  mood: I'm fed up, but not depressed. | I'm all right.
  recent-illness: I had no bug or sore throat before it started. | No infections.
  sore-throat: No, I've had no sore throat. | My throat's fine.
  injury: No, I've not injured anything. | No injuries.
  last-period: My last period was a week ago. | Last week.
  periods: My periods are regular and not heavy. | Normal.
  pregnancy: I'm not pregnant, and I don't want any more children. | No, my family's complete.
  contraception: We use condoms. | Just condoms.
  obstetric-history: I've had two children and no miscarriages. | Two normal pregnancies.
  medical-history: I've no other conditions. I've never had TB or hepatitis. | I'm healthy otherwise.
  surgery: I've had no operations. | None.
  previous-care: I saw my GP three weeks ago. She referred me without waiting for tests. | Just the GP.
  medication: I'm on nothing from the doctor. | No prescriptions.
  anti-inflammatories: I take ibuprofen, two tablets twice a day, for the last two months. | Ibuprofen, most days.
  supplements: I buy ibuprofen and cod liver oil. | Those two from the chemist.
  allergies: I've no allergies. | None.
  family-history: My mother's fingers went crooked in her fifties, and she has weekly injections. My sister has a thyroid problem. No psoriasis. | My mother has crooked, painful fingers.
  smoking: I smoke ten cigarettes a day, and have for twenty-five years. | Ten cigarettes a day.
  alcohol: I have a glass of wine on a Saturday. | One drink a week.
  recreational-drugs: No, I don't take drugs. | Never.
  diet: I eat ordinary meals, and too much bread. | A normal diet.
  occupation: I'm a baker. It's my own shop. | I run a bakery.
  living-situation: I live with my husband and our two teenagers. | With my family.
  support: My husband helps when I let him. | I've help if I ask.
  travel: I've not been abroad for years. | No travel.
  immunisation: I had my childhood jabs, and chickenpox. I've never had a flu jab. | Only the childhood ones.
  sexual-history: There's only my husband. | Just him.
  driving: I drive the van, though the handbrake is a struggle. | Yes, I drive.
  psoriasis: I've never had psoriasis, or any rash or scaly patches. | No, nothing scaly.

findings:
  symmetrical:
    label: Small joints of both hands
    weight: 3
    topics: [joint-pain.site, local-swelling.site]
    tells: [both hands]
    why: Knuckles, wrists and forefeet on both sides, sparing the fingertips, is the classic distribution.
    question: Which joints are affected?
    nudge: Map out exactly which joints hurt.
    direction: The distribution is the best single clue in joint disease.
  morning:
    label: Two hours of morning stiffness
    weight: 3
    topics: [stiffness, joint-pain.timing]
    tells: [seized up]
    why: Stiffness for more than 30 minutes indicates inflammation.
    question: Are your joints stiff in the morning?
    nudge: Ask about stiffness, and how long it lasts.
    direction: Inflamed joints and worn ones keep different hours.
  swelling:
    label: Visible joint swelling
    weight: 2
    topics: [local-swelling]
    tells: [puffy]
    why: Swelling separates synovitis from simple arthralgia.
    question: Have your joints been swollen?
    nudge: Ask whether the joints look any different.
    direction: Pain alone and pain with visible change have different causes.
  eases-with-use:
    label: Better with activity
    weight: 1
    topics: [joint-pain.relieving, joint-pain.exertional, stiffness.relieving]
    tells: [loosens]
    why: Inflammatory pain eases with use, while mechanical pain worsens.
    question: What makes the pain better?
    nudge: Compare the effects of rest and use.
    direction: The answer separates inflammation from overuse.
  function:
    label: Cannot open a jar
    weight: 1
    topics: [impact, movement, weakness]
    tells: [jar]
    why: Function sets the urgency and the need for therapy.
    question: How is this affecting your daily life?
    nudge: She understates things. Ask what she can no longer do.
    direction: Tasks are a better measure than a score in someone who does not complain.
  clear-skin:
    label: No rash or psoriasis
    weight: 1
    topics: [rash, psoriasis]
    tells: [scaly]
    why: Psoriatic arthritis and lupus are the main alternatives.
    question: Have you had any rashes?
    nudge: Look beyond the joints, starting with her skin.
    direction: Several joint diseases declare themselves elsewhere.
  family:
    label: Mother has a deforming joint disease
    weight: 1
    topics: [family-history]
    tells: [crooked]
    why: An affected parent raises the risk about threefold.
    question: Does anything run in your family?
    nudge: Ask about her relatives' health.
    direction: Immune diseases cluster in families.
  smoker:
    label: Smokes
    weight: 1
    topics: [smoking]
    tells: [cigarettes]
    why: Smoking promotes anti-CCP disease and blunts the response to treatment.
    question: Do you smoke?
    nudge: Ask about smoking.
    direction: One habit affects both her risk and her response to treatment.

examination:
  joints:
    finding: Warm, boggy, tender swelling of both wrists and of the second and third MCP and PIP joints on each side. DIP joints spared. Squeezing the knuckles or forefeet hurts. Incomplete fists, with no fixed deformity.
    required: Finding synovitis is what makes the diagnosis.
    nudge: Look at and feel her hands, and squeeze across the forefeet.
  skin:
    finding: No plaques on the scalp or elbows, nail pitting, facial rash or nodules.
    required: It looks for psoriasis, lupus and nodules.
    nudge: Inspect her skin, scalp and nails.
  gait:
    finding: Walks gingerly, sparing the balls of her feet. Coordination normal.
  limb-neurology:
    finding: Grip is limited by pain. Power is otherwise full, with normal reflexes and sensation.

values: {haemoglobin: 112, mcv: 86, platelets: 438, crp: 32, esr: 46, rheumatoid-factor: 128, anti-ccp: 240, ferritin: 160}

tests:
  anti-ccp:
    essential: It is highly specific, and predicts erosive disease.
    alternatives: [rheumatoid-factor]
    nudge: Send the autoantibodies that go with this pattern of joints.
  crp:
    essential: It measures activity and gives a baseline for treatment.
    alternatives: [esr]
    nudge: Measure how much inflammation there is.
  hand-xray:
    essential: It looks for erosions and gives a baseline.
    alternatives: [foot-xray]
    nudge: Plain films would show any damage so far.
    report: Soft tissue swelling and periarticular osteopenia at the wrists and MCP joints. One small marginal erosion of the right second metacarpal head.
  fbc:
    essential: It shows anaemia of inflammation, and is needed before methotrexate.
    nudge: Get a blood count before any treatment.
  foot-xray:
    reasonable: Erosions often appear first in the feet.
    report: A small erosion of each fifth metatarsal head.
  ultrasound-joint:
    reasonable: It confirms synovitis when there is doubt.
    report: Thickened synovium with increased Doppler flow in both wrists and several MCP joints.
  mri-joint:
    inappropriate: The synovitis is obvious on examination.
    report: Enhancing synovium and marrow oedema at the wrist and MCP joints, with an early erosion.
  hla-b27:
    inappropriate: She has no spinal symptoms, and the result would not change the diagnosis.
reasonableTests: [rheumatoid-factor, ana, anti-dsdna, urate, chest-xray, hepatitis-serology, igra, ferritin, vitamin-d, lipids, creatine-kinase, complement, iron-studies, b12-folate, dexa]

diagnosis:
  title: Rheumatoid arthritis
  code: M06.9
  synonyms: [RA, rheumatoid, seropositive rheumatoid arthritis, early rheumatoid arthritis, rheumatoid disease]
  giveaways: [methotrexate]
  for:
    finding.symmetrical: Symmetrical small joint disease
    finding.morning: Prolonged morning stiffness
    exam.joints: Synovitis sparing the DIP joints
    test.anti-ccp: Strongly positive anti-CCP

rivals:
  - title: Osteoarthritis
    for: {answer.occupation: Heavy use of the hands}
    against: {finding.morning: Two hours of stiffness, exam.joints: Soft swelling with spared DIP joints}
  - title: Systemic lupus erythematosus
    for: {finding.symmetrical: Symmetrical pain in a woman with fatigue}
    against: {finding.clear-skin: No rash, test.hand-xray: An erosion}
  - title: Psoriatic arthritis
    for: {finding.swelling: Inflammatory swelling}
    against: {exam.skin: No plaques or nail pits, test.anti-ccp: Seropositive}

management:
  actions:
    dmard:
      label: Start a disease-modifying drug now
      weight: 3
      wordings: [methotrexate, DMARD, MTX, sulfasalazine, leflunomide, disease-modifying]
    bridge:
      label: Bridge with a short course of steroid
      weight: 2
      wordings: [prednisolone, steroids, methylprednisolone, Depo-Medrone, glucocorticoid]
    safe-use:
      label: Make the drug safe with folic acid, blood tests and contraception
      weight: 2
      wordings: [folic acid, contraception, monitor FBC, monitor LFTs, blood monitoring]
    target:
      label: Review disease activity and escalate to a target
      weight: 2
      wordings: [DAS28, escalate treatment, disease activity, biologics, aim for remission]
    therapy:
      label: Involve hand therapy and physiotherapy
      weight: 1
      wordings: [physiotherapy, physio, occupational therapy, hand exercises, podiatry]
    symptoms:
      label: Use an NSAID briefly, with gastric protection
      weight: 1
      wordings: [NSAID, naproxen, ibuprofen, PPI]
    smoking:
      label: Help her to stop smoking
      weight: 1
      wordings: [stop smoking, smoking cessation, quit smoking, nicotine replacement]
  harmful:
    interaction:
      label: Prescribing trimethoprim with methotrexate
      penalty: 3
      why: Together they can cause fatal marrow suppression.
      wordings: [trimethoprim, co-trimoxazole]
    wait:
      label: Waiting before treating
      penalty: 2
      why: She already has an erosion, and damage is permanent.
      wordings: [watch and wait, watchful waiting, discharge to GP]
  modelPlan: Start weekly methotrexate with folic acid, after baseline tests, with reliable contraception and regular blood monitoring. Bridge with a short course of prednisolone. Use naproxen with a PPI briefly if needed. Review monthly with DAS28 and escalate until remission. Refer for occupational therapy and physiotherapy. Offer smoking cessation support and vaccination.

hints:
  thinking:
    - needs: []
      leadsTo: finding.morning
      text: The first question in joint pain is whether it is inflammatory or mechanical. How she is on waking usually answers it.
    - needs: [finding.morning]
      leadsTo: finding.symmetrical
      text: This sounds inflammatory. Next comes the pattern, meaning how many joints, what size and which sides.
    - needs: [finding.symmetrical, exam.joints]
      leadsTo: test.anti-ccp
      text: You have felt synovitis in a recognisable pattern. An antibody can support it and predict its course.
  historyDone: Sum it up as inflammatory or not, acute or chronic, few joints or many, and symmetrical or not. Few diseases fit all four answers.
  examinationDone: The swelling is soft rather than bony. Note which row of finger joints is spared, and that the skin is clear.
  investigationsDone: A specific antibody, raised markers and early damage at a joint margin all argue for treating soon.

teaching: More than six weeks of symmetrical small joint swelling, with prolonged morning stiffness, suggests rheumatoid arthritis. Refer on finding synovitis, even if the blood tests are normal. Anti-CCP and early erosions predict damage, so start a DMARD promptly with a short steroid bridge and treat to remission. Methotrexate is taken weekly, with folic acid, blood monitoring and contraception.
