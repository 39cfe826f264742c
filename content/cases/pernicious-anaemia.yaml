format: 1
id: miriam-oakes
title: Worn out for months
specialty: Haematology and oncology
difficulty: 3
presentation: tiredness
hintPool: 5
patient: {name: Miriam Oakes, age: 64, sex: female, manner: stoical}
setting: Outpatient clinic, 09:15
briefing: Referred to the general medical clinic with tiredness. The results that should have come with the letter are missing. She has brought her knitting.
vitals: {heartRate: 92, bloodPressure: 126/68, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.6}
symptoms:
  fatigue:
    answer: I'm worn out, I will admit. | I've no stamina these days.
    onset: Eight or nine months. | Since about last spring.
    onset-speed: It came on so slowly that I just adjusted. | Very gradually.
    trigger: Nothing that I can think of. | No illness or upset.
    character: As if someone had pulled the plug out. It's my body, not sleepiness. | A bodily weariness.
    severity: I have to sit down between jobs. I never used to. | Six out of ten, I suppose.
    timing: Every day, and worse by the afternoon. | All the time.
    progression: It's worse month on month. | Slowly worsening.
    aggravating: Any sort of effort. | Doing things.
    exertional: The more I do, the worse it is. | Effort brings it on.
    relieving: Sitting down, for a while. | Rest, a little.
    treatments-tried: I took an iron tonic for two months. It did nothing. | Iron, which was no help.
    previous-episodes: Not since my other trouble was treated, and that felt different. | Not like this.
  numbness:
    answer: I've pins and needles in both feet, like walking on cotton wool. It's starting in my fingertips. | Pins and needles in my feet and fingertips.
    onset: About four months. | Four months or so.
    site: Both feet to the ankles, and the fingertips. | The same on both sides.
    progression: It's creeping upwards. | Slowly spreading.
    timing: All the time. | Constant.
  balance:
    answer: I'm unsteady in the dark, and when I shut my eyes to wash my hair. | Wobbly in the dark.
    onset: Two months. | A couple of months.
    progression: A little worse lately. I've not fallen. | Slightly worse.
  mouth:
    answer: My tongue is sore and has gone smooth. Anything hot stings it. | A sore, smooth tongue.
    onset: About five months. | Several months.
  breathlessness:
    answer: I get short of breath on the hill and the stairs. Never at rest. | Only on a hill or stairs.
    onset: Three or four months. | A few months.
    exertional: Only with effort. | It settles when I stop.
  colour-change:
    answer: People say I'm pale, with a lemony look. | Pale and rather sallow.
    onset: A few months. | Since the autumn.
  jaundice:
    answer: My daughter thinks I've a faint lemony look. My water's a normal colour. | A touch sallow, I'm told.
    onset: A month or two. | Lately.
  memory:
    answer: I lose the thread of a pattern now and then. | A little forgetful.
    onset: Three months or so. | A few months.
  concentration:
    answer: I find it harder to keep my mind on a book. | Not as sharp as I was.
    onset: A few months. | Three months, perhaps.
  palpitations:
    answer: My heart thumps when I hurry. It's regular. | It pounds a bit with effort.
    onset: A couple of months. | Two months.
  appetite:
    answer: I eat a little less than I did. | Slightly off my food.
    onset: A few months. | Some months.
  smell-taste:
    answer: Food tastes rather flat. | Things have less taste.
    onset: A few months. | Some months now.
answers:
  complaint: I've been worn out for months. My doctor thought you should see me. | It's just tiredness, really.
  tell-more: I don't like to grumble. I'm simply not getting through the day as I did. | I'm slower at everything.
  ideas: I assumed I was short of iron. | Iron, or old age.
  concerns: I'd hate to lose my independence. | Becoming a burden.
  expectations: To be told what it is, and get on. | An answer would be nice.
  impact: I've given up my allotment. | I do half of what I used to.
  weight-change: My weight's within a pound or two of usual. | No real change.
  blood-in-stool: I've seen no blood, and nothing black. I'm not losing blood from anywhere. | I'm not losing blood that I can see.
  vaginal-bleeding: None since the change. I'm not losing blood from anywhere. | No, I'm not losing blood.
  bowel-habit: My bowels are regular, with no change. | Once a day, as ever.
  diarrhoea: I've had no diarrhoea. | Never loose.
  abdominal-pain: No tummy pain. | None.
  heartburn: I don't get indigestion. | No heartburn.
  swallowing: Food goes down well. | No trouble swallowing.
  weakness: My legs are strong enough. It's not that. | No real weakness.
  dizziness: I'm not giddy, and nothing spins. | No dizziness.
  chest-pain: I've had no chest pain. | None at all.
  bruising: I don't bruise easily. | No bruising.
  exercise-tolerance: I have to stop halfway up the hill, short of breath. On the flat I manage half a mile. | Half a mile, or half the hill.
  temperature-intolerance: I don't feel the cold especially. | No more than anyone.
  mood: I'm a little short-tempered, but not low. | My spirits are all right.
  sleep: I sleep soundly. | Well enough.
  medical-history: I've an underactive thyroid, the autoimmune sort. It's been well controlled for twelve years. | Just my thyroid.
  diabetes: I'm not diabetic. | No diabetes.
  surgery: I've had no operations, on my stomach or anywhere else. | No operations at all.
  previous-care: My doctor took some blood last month, but I never heard the result. | Only the GP.
  medication: Only levothyroxine for my thyroid, a hundred a day. Nothing for acid or sugar. | Just my thyroid tablet.
  adherence: I never miss my tablet. | Every morning.
  supplements: I tried an iron tonic. Nothing else. | Only the iron.
  allergies: I've no allergies. | None.
  family-history: My mother had injections from the nurse every few months, for her blood. She went white-haired at forty, as I did. | Mother needed regular injections for her blood.
  diet: I eat meat most days, and eggs, fish and greens. | Meat and two veg.
  alcohol: I have a glass of wine at Christmas. | Hardly ever.
  smoking: I've never smoked. | Never.
  recreational-drugs: No drugs, and no laughing gas either. | Certainly not.
  occupation: I'm a retired school cook. | I cooked school dinners.
  living-situation: I live alone, in a cottage. | On my own.
  support: My daughter's ten minutes away. | I've my daughter.
  periods: My periods stopped at fifty. | Long finished.
  obstetric-history: I had one daughter, with no trouble. | One normal birth.
  sexual-history: I'm a widow, and there's been nobody since. | No partner.
  travel: I've not been abroad for years. | No travel.
  immunisation: I've had whatever I've been offered. | All up to date.
  driving: I drive, but only locally. | Short trips.
  hair-nails: My hair went white at forty, but that's old news. My nails are as ever. | Only that I went white early.
findings:
  paraesthesia:
    label: Symmetrical tingling of feet and fingers
    weight: 3
    topics: [numbness]
    tells: [pins and needles]
    why: Neuropathy with anaemia points to vitamin B12, and makes treatment urgent.
    question: Have you had any numbness or tingling?
    nudge: Ask about feeling in her hands and feet.
    direction: Few causes of tiredness also damage nerves.
  ataxia:
    label: Unsteady without vision
    weight: 3
    topics: [balance]
    tells: [in the dark]
    why: Loss of position sense shows that the dorsal columns are affected.
    question: How is your balance?
    nudge: Find out how steady she is on her feet.
    direction: When she wobbles tells you which pathway is at fault.
  glossitis:
    label: Sore, smooth tongue
    weight: 2
    topics: [mouth]
    tells: [tongue]
    why: Rapidly dividing epithelium fails along with the marrow.
    question: Have you had a sore mouth?
    nudge: Ask about her mouth.
    direction: Its lining renews quickly, so it shows shortages early.
  tinge:
    label: Pale with a lemon tinge
    weight: 1
    topics: [colour-change, jaundice]
    tells: [lemony]
    why: Red cells destroyed in the marrow add mild jaundice to pallor.
    question: Has anyone said that you look pale?
    nudge: Ask what others have said about her complexion.
    direction: Relatives notice slow changes of colour.
  autoimmune:
    label: Treated for thyroid disease
    weight: 2
    topics: [medical-history, medication]
    tells: [thyroid]
    why: One organ-specific autoimmune disease makes another likely.
    question: Do you have any medical conditions?
    nudge: Go over her existing conditions.
    direction: Some illnesses keep company with others.
  diet:
    label: Eats meat, fish and eggs
    weight: 2
    topics: [diet]
    tells: [meat]
    why: With a good intake, the fault must be in absorption.
    question: What is your diet like?
    nudge: Take a dietary history.
    direction: A shortage comes from intake, uptake or loss.
  mother:
    label: Mother needed regular injections for her blood
    weight: 1
    topics: [family-history]
    tells: [injections]
    why: The condition is often familial.
    question: Do any illnesses run in your family?
    nudge: Ask about her parents' health.
    direction: She may remember a treatment without knowing its name.
  no-bleeding:
    label: No blood loss
    weight: 1
    topics: [blood-in-stool, vaginal-bleeding]
    tells: [losing blood]
    why: Bleeding from the gut is the commonest cause of anaemia at her age.
    question: Have you seen any blood in your stools?
    nudge: Screen for bleeding.
    direction: The commonest cause has to be considered first.
  no-surgery:
    label: No gastric or bowel surgery
    weight: 1
    topics: [surgery]
    tells: [no operations]
    why: Loss of the stomach or terminal ileum would give the same deficiency.
    question: Have you had any surgery?
    nudge: Check her surgical history.
    direction: The gut needs all its parts to take up what it should.
examination:
  general:
    finding: Pale, with a faint yellow tinge and white hair. The tongue is smooth and beefy red, with cracks at the corners of the mouth. Nails normal.
    required: Pallor, mild jaundice and glossitis suggest the type of anaemia.
    nudge: Look at her colour, and inside her mouth.
  limb-neurology:
    finding: Vibration sense is lost to the knees and position sense at the toes. Knee jerks brisk, ankle jerks absent, plantars upgoing. Power normal. Light touch is reduced in the feet and fingertips.
    required: Cord involvement changes the urgency and the regimen.
    nudge: Examine her limbs, and bring a tuning fork.
  gait: {finding: A slightly broad-based gait with her eyes on the floor. Romberg's test positive. Finger-nose test accurate. No nystagmus.}
  cardiovascular:
    finding: Pulse 92, regular and full. A soft ejection murmur at the left sternal edge. JVP not raised. No oedema.
    required: Severe anaemia can cause heart failure.
    nudge: Check how her heart is coping.
  ent: {finding: A smooth red tongue and angular stomatitis. Ears and throat normal.}
  eyes: {finding: Pale conjunctivae and faintly yellow sclerae. Acuity and discs normal.}
  cognition: {finding: Alert and oriented. Slightly slow. Recalls two of three words.}
values: {haemoglobin: 82, mcv: 121, white-cells: 3.5, platelets: 128, vitamin-b12: 68, folate: 11, bilirubin: 34, conjugated-bilirubin: 5, ldh: 1150, reticulocytes: 19, haptoglobin: 0.2, ferritin: 140, tsh: 2.1}
tests:
  fbc:
    essential: It shows a severe macrocytic anaemia with mild pancytopenia.
    nudge: Get a blood count, and look at the size of the cells.
  b12-folate:
    essential: It identifies the deficiency, and both must be known before either is replaced.
    nudge: Measure the vitamins that the marrow needs to make DNA.
  intrinsic-factor-antibodies:
    essential: A positive result is highly specific, and means lifelong treatment.
    nudge: If something is lacking, look for an immune reason why she cannot absorb it.
    report: Intrinsic factor antibodies positive.
  blood-film: {reasonable: It separates megaloblastic change from marrow disease., report: Oval macrocytes and hypersegmented neutrophils. No blasts.}
  thyroid-antibodies: {reasonable: She has known thyroid disease., report: Thyroid peroxidase antibodies positive.}
  mri-spine: {reasonable: Upgoing plantars justify excluding compression., report: High signal in the dorsal columns of the cervical and thoracic cord. No compression.}
  nerve-conduction: {reasonable: It documents the neuropathy., report: A symmetrical axonal sensory neuropathy.}
  upper-gi-endoscopy: {reasonable: Atrophic gastritis raises the risk of gastric cancer., report: Pale and thin mucosa in the body and fundus. No tumour.}
  cognitive-test: {reasonable: She has noticed forgetfulness., report: MoCA 25 out of 30. Points lost on recall and attention.}
  bone-marrow-biopsy: {inappropriate: Blood tests explain the counts., report: A hypercellular marrow with megaloblasts and giant metamyelocytes.}
  colonoscopy: {inappropriate: She is not iron deficient and has no bowel symptoms.}
reasonableTests: [ferritin, iron-studies, reticulocytes, ldh, haptoglobin, direct-antiglobulin, split-bilirubin, coeliac-serology, protein-electrophoresis, group-and-save, fit, chest-xray, bnp, syphilis-serology, vitamin-d, ultrasound-abdomen, ggt, ast, mri-head, immunoglobulins, free-light-chains, h-pylori-test, echocardiogram]
diagnosis:
  title: Pernicious anaemia
  code: D51.0
  synonyms: [vitamin B12 deficiency, B12 deficiency, B12 deficiency anaemia, autoimmune gastritis, cobalamin deficiency, subacute combined degeneration, Biermer's disease]
  giveaways: [pernicious, B12, intrinsic factor]
  for:
    finding.paraesthesia: Neuropathy
    finding.glossitis: Glossitis
    finding.autoimmune: Autoimmune thyroid disease
    test.intrinsic-factor-antibodies: Intrinsic factor antibodies
rivals:
  - title: Iron deficiency anaemia
    for: {finding.glossitis: Pallor and a sore tongue}
    against: {finding.no-bleeding: No blood loss, test.fbc: Large cells}
  - title: Hypothyroidism
    for: {finding.autoimmune: Known thyroid disease}
    against: {test.tft: Normal TSH, finding.ataxia: Sensory ataxia}
  - title: Myelodysplastic syndrome
    for: {test.fbc: Macrocytosis with three low lines}
    against: {test.b12-folate: Very low B12, exam.limb-neurology: Cord signs}
management:
  actions:
    b12: {label: Start intramuscular hydroxocobalamin today, weight: 3, wordings: [hydroxocobalamin, B12 injections, IM B12, intramuscular B12, parenteral B12, B12 replacement]}
    loading: {label: Inject on alternate days until the nerves stop improving, weight: 2, wordings: [alternate days, every other day, loading doses, loading regimen]}
    lifelong: {label: Continue every two months for life, weight: 3, wordings: [lifelong, for life, every 2 months, maintenance injections, two-monthly]}
    response: {label: Check the response of the blood count, weight: 1, wordings: [repeat FBC, reticulocytes, recheck FBC, monitor potassium]}
    specialist: {label: Take specialist advice on the cord signs, weight: 1, wordings: [haematology, neurology, haematologist, neurologist]}
    stomach: {label: Investigate any upper gut symptoms promptly, weight: 1, wordings: [gastroscopy, endoscopy, OGD, gastric cancer risk]}
    falls: {label: Reduce her risk of falls, weight: 1, wordings: [physiotherapy, falls assessment, falls prevention, occupational therapy]}
  harmful:
    folate: {label: Giving folic acid before B12, penalty: 3, why: It improves the blood while the cord deteriorates., wordings: [folic acid alone, folic acid first, folate first, folic acid only]}
    transfuse: {label: Transfusing her, penalty: 1, why: She is compensated and will respond within days. Transfusion risks overload., wordings: [blood transfusion, transfuse, units of blood]}
  modelPlan: Start hydroxocobalamin 1 mg IM today, on alternate days until there is no further neurological improvement, then every 2 months for life. Discuss with haematology. Repeat FBC and reticulocytes in a week and at eight weeks. Physiotherapy and falls prevention. Arrange gastroscopy if she develops dyspepsia or weight loss.
hints:
  thinking:
    - {needs: [], leadsTo: finding.tinge, text: One common cause of long tiredness is poor oxygen delivery. Ask about her colour.}
    - {needs: [finding.tinge], leadsTo: finding.paraesthesia, text: "If the blood is thin, the next question is why. One cause also attacks the nerves."}
    - {needs: [finding.tinge, finding.paraesthesia], leadsTo: finding.diet, text: Marrow and myelin share a nutrient. Find out whether she eats enough of it.}
    - {needs: [finding.diet, finding.paraesthesia], leadsTo: finding.autoimmune, text: "She eats it but may not absorb it. Her other illnesses could suggest a mechanism."}
  historyDone: Blood, tongue and nerves are all short of something that her diet supplies. Her own history and her mother's suggest why.
  examinationDone: Absent ankle jerks with upgoing plantars mean that both nerves and cord are affected. Few things do that and cause pallor.
  investigationsDone: The cell size gives the class, the vitamin gives the lack, and the antibody gives the cause. Name the cause.
teaching: Pernicious anaemia is autoimmune loss of intrinsic factor. Suspect it when anaemia comes with glossitis or neurological symptoms, which can also occur with a normal blood count. Cord damage becomes permanent, so inject B12 without waiting, and never give folic acid first. The antibody is specific but finds only about half of cases.
