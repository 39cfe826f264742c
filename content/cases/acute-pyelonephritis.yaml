format: 1
id: erin-matsuda
title: An aching side and feeling sick
specialty: Renal and urology
difficulty: 1
presentation: loin-pain
hintPool: 3

patient: {name: Erin Matsuda, age: 25, sex: female, manner: calm}
setting: Urgent treatment centre, 13:15
briefing: Has walked in with an ache in her side. She sits carefully upright, holding a bottle of water.
vitals: {heartRate: 90, bloodPressure: 116/70, respiratoryRate: 16, oxygenSaturation: 99, temperature: 38.5}

topics:
  past-infections:
    name: Earlier urine infections
    examples: [Have you had urine infections before?, Have you ever had cystitis?, Do you get recurrent UTIs?]

symptoms:
  flank-pain:
    answer: Yes, my right side aches, round towards the back. | It's an ache in my right side.
    onset: Since yesterday morning. | A day and a half.
    onset-speed: It came on gradually through the day. | Slowly.
    trigger: I hadn't lifted anything or done anything unusual. | Nothing I can think of.
    site: On the right, at the back, just below the ribs. | The right loin.
    radiation: It stays where it is. It doesn't go down to the groin. | It doesn't move.
    character: A dull, steady ache, like a deep bruise. | Dull and steady.
    severity: About six out of ten. | A six.
    timing: It's steady, with no spasms. | Steady, all the time.
    progression: It's a bit worse today. | Slowly worse.
    aggravating: Being jolted, like on the bus. | Bumps and pressure.
    relieving: Lying still with a hot-water bottle. | Rest and warmth.
    pleuritic: Breathing in doesn't affect it. | No change with breathing.
    meal-related: Food makes no difference. | It isn't linked to eating.
    treatments-tried: Paracetamol helps for a few hours. | Paracetamol, with some effect.
    previous-episodes: No, I've never had this pain. | Not before.
  fever:
    answer: I've been feverish, and last night I shivered for ten minutes. | Feverish, with one bout of shivers.
    onset: Since yesterday evening. | Last night.
    severity: It was 38.7 at home. | Up to 38.7.
  dysuria:
    answer: Yes, it stings when I wee. | It stings each time.
    onset: Five days ago, before the ache. | About five days.
    treatments-tried: Cranberry sachets, which didn't help. | Only sachets from the chemist.
  urinary-frequency:
    answer: I'm going every hour, and I have to rush. | About every hour.
    onset: Five days. | Since last week.
  urinary:
    answer: It stings, and I'm going every hour. | It stings and I go every hour.
    onset: For five days. | Five days now.
  urine-appearance:
    answer: It's cloudy and smells strong. | Cloudy and smelly.
    onset: Three or four days. | A few days.
  nausea-vomiting:
    answer: I feel sick, but I haven't vomited. Drinks and tablets are staying down. | Queasy, but everything's staying down.
    onset: Since last night. | Yesterday evening.
  back-pain:
    answer: Only on the right, below the ribs. Not the spine. | Just that right side.
    onset: Yesterday morning. | Since yesterday.
  abdominal-pain:
    answer: There's a slight ache low down in the middle, besides my side. | A mild ache over my bladder.
    onset: About five days. | Since last week.
  fatigue:
    answer: I feel drained and fluey. | Quite washed out.
    onset: Since yesterday. | A day.
  sweating:
    answer: I was sweaty last night. | Just last night.
    onset: Last night. | Overnight.

answers:
  complaint: My side's aching and I feel sick. | I've an ache in my side, and I feel unwell.
  tell-more: I thought I'd slept awkwardly, but I feel ill with it, so that doesn't fit. | It feels like more than a pulled muscle.
  itch: I'm not itchy anywhere. | No itching.
  ideas: I wondered about my kidney, or my appendix. | Perhaps my kidney.
  concerns: I don't want to do any lasting damage by leaving it. | That I've left it too long.
  expectations: Some treatment I can take at home, ideally. | To be treated and go home.
  impact: I've had to take today off. | I couldn't work today.
  fluid-intake: I'm drinking about two litres, and it's staying down. | Plenty, and it's staying down.
  appetite: I've only had toast today. | Not very hungry.
  night-sweats: Only last night. | Just the one night.
  sleep: I was up a few times last night. | A broken night.
  haematuria: I haven't seen any blood. | No blood.
  urine-flow: It flows normally, and I'm passing plenty. | No trouble passing it.
  genital-symptoms: No unusual discharge, soreness or itching. | No discharge.
  vaginal-bleeding: No, no unexpected bleeding. | None.
  bowel-habit: My bowels are normal. | No change.
  cough: I've no cough. | None.
  confusion: No, I'm thinking clearly. | Not confused.
  dizziness: I'm not light-headed. | No dizziness.
  recent-illness: Nothing before this week. | No colds or bugs.
  medical-history: I had cystitis once, two years ago. No kidney problems or stones. | Only one bout of cystitis.
  diabetes: I don't have diabetes. | No.
  surgery: I've had no operations. | None.
  previous-care: I only spoke to a shop assistant at the chemist. | I've not seen a doctor.
  medication: I take no regular medicines. | Nothing.
  antibiotics: I've had no antibiotics for two years. | None recently.
  supplements: Paracetamol, and some cranberry sachets. | Just those two, paracetamol and sachets.
  allergies: I have no allergies. | None.
  family-history: No kidney trouble in the family. | Nothing I know of.
  smoking: I don't smoke. | Never.
  alcohol: Three or four drinks a week. | A few a week.
  recreational-drugs: I don't use drugs. | None.
  occupation: I'm a primary school teacher. | I teach Year 2.
  living-situation: I live with my boyfriend. | With my boyfriend.
  support: My boyfriend works from home, so he'd be with me. | I wouldn't be alone.
  diet: I eat a normal, mixed diet. | Nothing unusual.
  travel: I haven't been abroad since the summer. | Not recently.
  immunisation: I'm up to date with vaccinations. | All done.
  driving: I drive, but I came by bus. | Yes.
  sexual-history: I've had one partner for four years. We last had sex a week ago. | Only my boyfriend.
  sti-history: I've never had a sexual infection. | None.
  contraception: We use condoms, every time. | Condoms.
  last-period: My last period began ten days ago, on time and normal. | Ten days ago, on time.
  periods: My periods are regular, every 28 days. | Regular.
  pregnancy: I shouldn't be pregnant. My period came on time, ten days ago. | No, my period was on time.
  obstetric-history: I've never been pregnant. | No pregnancies.
  muscle-aches: I ache a bit all over, like flu. | Mild aches, since yesterday.
  past-infections: I had cystitis once, two years ago. It cleared in three days with tablets. | Only once, two years ago.

findings:
  fever:
    label: Fever with a rigor
    weight: 3
    topics: [fever]
    tells: [feverish]
    why: Fever shows that infection has gone beyond the bladder.
    question: Have you had a fever?
    nudge: Ask about her temperature at home.
    direction: It separates a local nuisance from an illness of the whole body.
  dysuria:
    label: Stinging on passing urine
    weight: 3
    topics: [dysuria, urinary]
    tells: [stings]
    why: Infection usually ascends from the bladder over several days.
    question: Does it hurt when you pass urine?
    nudge: Ask about her waterworks.
    direction: The trouble may have started lower down.
  frequency:
    label: Passing urine every hour
    weight: 1
    topics: [urinary-frequency, urinary]
    tells: [every hour]
    why: An inflamed bladder empties often.
    question: Are you passing urine more often?
    nudge: Find out how often she needs the toilet.
    direction: It shows whether the bladder is irritated.
  steady:
    label: A steady ache, without spasms
    weight: 2
    topics: [flank-pain.timing, flank-pain.character]
    tells: [steady]
    why: A swollen kidney aches constantly. Colic would suggest a stone behind the infection.
    question: Is the pain constant, or does it come and go?
    nudge: Ask about the pattern of the pain.
    direction: Swelling and blockage feel different.
  oral:
    label: Keeping fluids down
    weight: 2
    topics: [nausea-vomiting, fluid-intake]
    tells: [staying down]
    why: She can take tablets, so she may be treated at home.
    question: Have you been vomiting?
    nudge: Check whether she can manage drinks.
    direction: The answer decides where she can be treated.
  period:
    label: A normal period ten days ago
    weight: 2
    topics: [last-period, pregnancy]
    tells: [on time]
    why: Pregnancy would change the differential, the antibiotic and the need for admission.
    question: When was your last period?
    nudge: Take a menstrual history.
    direction: One possibility must be considered in every young woman with pain.
  no-discharge:
    label: No vaginal discharge
    weight: 1
    topics: [genital-symptoms]
    tells: [discharge]
    why: Discharge would point towards pelvic infection.
    question: Have you had any vaginal discharge?
    nudge: Ask about gynaecological symptoms.
    direction: A neighbouring system can give a similar story.

examination:
  abdominal:
    finding: Marked tenderness in the right renal angle, and mild tenderness above the pubis. Soft, with no guarding. No right iliac fossa tenderness. Murphy's sign negative.
    required: It localises the problem to the kidney and away from the appendix and gallbladder.
    nudge: Examine her abdomen, and sit her forward to tap each loin.
  hydration:
    required: Good perfusion and hydration allow treatment at home.
    nudge: Check how well hydrated and perfused she is.
  general: {finding: Flushed and warm but alert and not distressed.}

values: {white-cells: 14.2, crp: 88, lactate: 1.1, procalcitonin: 0.6, urine-pcr: 24}

tests:
  urinalysis:
    essential: Nitrites and leucocytes support infection at once.
    nudge: Start with a dipstick.
    report: Leucocytes 3+, nitrites positive, blood 1+, protein 1+.
  urine-culture:
    essential: A sample before antibiotics shows whether the chosen one will work.
    nudge: Send a midstream sample to the laboratory before you treat.
    report: Many white cells. Escherichia coli at over 100,000 per mL, sensitive to cefalexin, ciprofloxacin, co-amoxiclav and gentamicin, and resistant to trimethoprim and amoxicillin.
  pregnancy-test:
    essential: Pregnancy would change both the differential and the treatment.
    alternatives: [serum-hcg]
    nudge: Use the same sample for the test that every young woman in pain should have.
  ct-kub:
    inappropriate: Nothing suggests a stone, and she is young for needless radiation.
    report: The right kidney is slightly swollen, with stranding around it. No stone or obstruction.
    picture: none
  ct-abdomen-pelvis:
    inappropriate: Imaging is for those who fail to improve.
    report: Wedge-shaped areas of poor enhancement in the right kidney. No abscess. Normal appendix.
  cystoscopy:
    inappropriate: Instrumenting an infected tract can cause sepsis.
    report: The bladder lining is red and inflamed.
reasonableTests: [blood-cultures, ultrasound-renal, ultrasound-abdomen, sti-screen, amylase, bladder-scan, high-vaginal-swab, ultrasound-pelvis, lipase, procalcitonin, chest-xray]

diagnosis:
  title: Acute pyelonephritis
  code: N10
  synonyms: [pyelonephritis, kidney infection, upper urinary tract infection, upper UTI, pyelo, ascending UTI]
  giveaways: [UTI, urinary tract infection]
  for:
    finding.dysuria: Bladder symptoms first
    finding.fever: Fever and a rigor
    exam.abdominal: A tender renal angle
    test.urinalysis: Nitrites and leucocytes

rivals:
  - title: Ureteric stone
    for: {briefing: Pain in one side}
    against: {finding.steady: No colic, finding.fever: Fever with a gradual onset}
  - title: Acute appendicitis
    for: {answer.nausea-vomiting: Right-sided pain with nausea}
    against: {exam.abdominal: No iliac fossa tenderness, test.urinalysis: Nitrites}
  - title: Pelvic inflammatory disease
    for: {finding.fever: Fever in a young woman}
    against: {finding.no-discharge: No discharge, exam.abdominal: Tender in the loin}

management:
  actions:
    antibiotic:
      label: Give seven to ten days of an antibiotic that reaches the kidney
      weight: 3
      wordings: [cefalexin, cephalexin, ciprofloxacin, co-amoxiclav, oral antibiotics, ceftriaxone, gentamicin]
    culture:
      label: Check the culture and adjust treatment
      weight: 3
      wordings: [urine culture, MSU, sensitivities, culture result, midstream]
    fluids:
      label: Encourage fluids
      weight: 1
      wordings: [fluids, hydration, drink plenty, stay hydrated]
    analgesia:
      label: Give paracetamol
      weight: 1
      wordings: [paracetamol, analgesia, pain relief, antipyretic]
    review:
      label: Reassess if she is worse, or no better in 48 hours
      weight: 1
      wordings: [48 hours, safety net, return if worse, admit if vomiting]
    prevent:
      label: Advise on preventing a recurrence
      weight: 1
      wordings: [void after sex, post-coital voiding, prevention advice, hygiene advice]
  harmful:
    bladder-only:
      label: Using an antibiotic that works only in the bladder
      penalty: 2
      why: It does not reach useful levels in kidney tissue.
      wordings: [nitrofurantoin, fosfomycin]
  modelPlan: Send an MSU, then start cefalexin for seven to ten days and review the sensitivities. Paracetamol and plenty of fluids at home. Reassess at 48 hours, and go to hospital sooner for vomiting, faintness, confusion or worsening pain. Give prevention advice, including to void after sex.

hints:
  thinking:
    - needs: []
      leadsTo: finding.dysuria
      text: Think which organ lies under that ache, and ask about the system it belongs to.
    - needs: [finding.dysuria]
      leadsTo: finding.fever
      text: Bladder symptoms are common. Find out whether this has gone further than the bladder.
    - needs: [finding.dysuria, finding.fever]
      leadsTo: finding.oral
      text: Next decide between home and hospital. Much depends on whether tablets would get in.
  historyDone: It began low down and has climbed over five days, and now she is unwell in herself.
  examinationDone: The tender spot is at the back, under the twelfth rib, and her circulation is sound.
  investigationsDone: Nitrites mean gut bacteria in the urine. Choose a drug that reaches tissue as well as urine.

teaching: Fever and loin pain after a few days of cystitis are pyelonephritis. Culture the urine first and exclude pregnancy. A well patient who can drink is treated at home with cefalexin, since nitrofurantoin does not reach the kidney and trimethoprim needs a sensitive culture. Admit for sepsis, vomiting or pregnancy, and image anyone with colic or no response in 48 hours.
