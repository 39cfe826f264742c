format: 1
id: geoffrey-almeida
title: My clothes have got tight
specialty: Gastroenterology
difficulty: 2
presentation: swelling
hintPool: 4
patient: {name: Geoffrey Almeida, age: 60, sex: male, manner: chatty}
setting: Acute medical unit, 15:30
briefing: Sent up by his GP, whom he had not seen for years. He is joking with the nurses, and his trousers are held up by braces.
vitals: {heartRate: 88, bloodPressure: 108/64, respiratoryRate: 18, oxygenSaturation: 96, temperature: 36.7}

topics:
  cutting-down:
    name: Trying to drink less
    examples: [Have you ever tried to cut down?, Have you tried to stop drinking?, Do you feel guilty about your drinking?, Do you get withdrawal symptoms?]

symptoms:
  bloating:
    answer: My belly's blown up like a beach ball. People keep asking when it's due! | My stomach's swollen right up.
    onset: About two months ago, when I first let my belt out. | A couple of months.
    onset-speed: Slowly, a notch at a time. | It crept up on me.
    trigger: Nothing I can think of. I blamed the pies. | No particular reason.
    site: The whole belly, and it bulges at the sides. My navel's popped out. | All over my middle.
    character: Tight and heavy, and it sloshes when I roll over. | Like carrying a water butt.
    severity: I've gone from a 36 waist to a 44. | Four trouser sizes.
    timing: It's there all the time. It doesn't go down overnight. | Constant.
    progression: Bigger every week. | It just keeps growing.
    aggravating: A meal makes it feel tighter. | Eating.
    relieving: Nothing shifts it, not even a good burp. | Nothing at all.
    meal-related: It feels tighter after food, but it's the same size regardless. | Food makes little odds to the size.
    treatments-tried: Peppermint capsules. Waste of a fiver. | Only peppermint.
    previous-episodes: Never. I had a bit of a paunch, but not this. | No, it's a first.
  leg-swelling:
    answer: My ankles have puffed up as well, both of them. They came after the belly. | Both ankles are swollen.
    onset: About three weeks. | Three weeks or so.
  jaundice:
    answer: My daughter says my eyes have a yellow tinge. I thought it was the kitchen light. | I'm told my eyes look yellow.
    onset: She noticed a fortnight ago. | Two weeks.
    progression: About the same since. | No deeper.
  bruising:
    answer: I bruise like a peach these days. I only have to brush a door. | I bruise at the slightest thing.
    onset: Six months or more. | Half a year.
  weight-change:
    answer: I'm a stone and a half heavier, yet my arms have gone like sticks. | Heavier overall, but thinner in the arms.
    onset: Over two months. | These past two months.
  fatigue:
    answer: I've no go in me. | Tired most of the time.
    onset: Six months, I'd say. | Since the summer.
  appetite:
    answer: I'm full after half a plate, and I often skip meals. | Not much appetite.
    onset: A month or two. | Since the belly grew.
  breathlessness:
    answer: I get a bit puffed doing my laces, with this in the way. | Only because my belly pushes up.
    onset: A couple of weeks. | A fortnight.
  itch:
    answer: I'm a bit itchy at night. | A mild itch.
    onset: A few weeks. | About a month.
  breast:
    answer: I've grown a bit of a bosom, embarrassingly. Both sides. | My chest's gone soft and tender.
    onset: Over the past year. | A year or so.
  rash:
    answer: No rash, just some little red thread veins on my chest. | A few red spidery marks.
    onset: A year, maybe. | Quite a while.
  urine-appearance:
    answer: My water's darker, like tea. No froth. | It's on the dark side.
    onset: Two or three weeks. | A few weeks.
  urinary:
    answer: My water's dark, but I pass it all right. | Just darker than it was.
    onset: A few weeks. | Two or three weeks.
  tremor:
    answer: I'm a bit shaky first thing, until I've had a drink. | Morning shakes, until I've had a drink.
    onset: A year or two. | A good while.
  sexual-function:
    answer: There's been nothing doing in that department. | No urge, and no erections.
    onset: A couple of years. | Two years or so.
answers:
  complaint: None of my clothes fit, doctor! My belly's swelling up. | It's this stomach. I can't do my trousers up.
  tell-more: I thought it was middle-age spread, but my daughter marched me to the GP. | I'd have left it, but I was nagged.
  ideas: Trapped wind, or too much good living. | Wind, I thought.
  concerns: That it's a growth. I joke about, but I do lie there thinking. | Cancer, if I'm honest.
  expectations: Let the air out and send me home! | Something to bring it down.
  impact: I can't put my own socks on. | I've stopped going out much.
  abdominal-pain: It's tight, but there's no actual pain. | No actual pain.
  fever: No fevers or shivers. | No temperature.
  haematemesis: I've never brought up blood, and I've had no bleeding from either end. | No bleeding from either end.
  blood-in-stool: My motions are brown, never black. No bleeding from either end. | No bleeding from either end.
  nausea-vomiting: I've not been sick. | No vomiting.
  bowel-habit: I go every day, regular as the post. | Bowels are normal.
  confusion: I've not been muddled. I did the crossword this morning. | Not muddled at all.
  memory: My memory's fine, I'm never muddled. | Not muddled or forgetful.
  sleep: I sleep at night, on and off, and I'm awake by day. | Not too badly.
  orthopnoea: I use two pillows for comfort, but I never wake gasping. | I can lie down all right.
  exercise-tolerance: I can manage a few hundred yards, at a waddle. | To the corner shop and back.
  chest-pain: No chest pain. | The ticker's never hurt.
  seizure: I've never had a fit. | No fits.
  mood: I've had my sad days since I lost my wife, but I keep cheerful. | Up and down, mostly all right.
  alcohol: I'll be honest. Half a bottle of whisky a day and a couple of pints, for twenty years. I need one first thing, and my last was at ten today. | Half a bottle of whisky and two pints daily. The last was this morning.
  medical-history: Nothing I know of. A doctor once said a blood test was off, and I never went back. | I keep away from doctors.
  previous-care: I had an abnormal blood test eight years ago and never followed it up. The GP saw me today. | Only the GP today, and an old blood test.
  heart-history: Never any heart trouble. | My heart's sound.
  surgery: I've never been under the knife. | No operations.
  medication: I'm on no tablets. | Nothing prescribed.
  supplements: Only peppermint capsules. | Just the peppermint.
  anti-inflammatories: I don't take ibuprofen. | None of those.
  allergies: No allergies. | Only to hard work!
  blood-exposure: No tattoos or transfusions, and I've never been near a needle. | Never been near a needle.
  recreational-drugs: No drugs, and I've never been near a needle. | Never. I've not been near a needle.
  family-history: Dad died of a stroke. No liver trouble that I know of. | Only Dad's stroke.
  smoking: I gave up cigarettes ten years ago, after twenty a day. | An ex-smoker.
  diet: Tinned soup, crisps and toast, when I remember. | I don't really cook.
  occupation: I sold office furniture, until they let me go last year. | A sales rep, out of work now.
  living-situation: I live alone. My wife died five years ago. | On my own, widowed.
  support: My daughter comes every week. | My daughter's a gem.
  travel: I've not been abroad for years. | No travel.
  sexual-history: There's been nobody since my wife. | No partner.
  immunisation: I had the Covid jabs, nothing else lately. | Just Covid.
  driving: I've a licence, but I sold the car. | I don't drive now.
  cutting-down: I tried to stop once, and shook like a leaf. I need a drink first thing, and I'm not proud of it. | I've tried, but I shake unless I have one first thing.
  hair-nails: I've less hair on my chest than I had, and my nails look pale. | Less body hair, and whitish nails.
findings:
  alcohol:
    label: Heavy daily drinking for twenty years
    weight: 3
    topics: [alcohol]
    tells: [whisky]
    why: About 130 units a week is ample cause.
    question: How much alcohol do you drink?
    nudge: Ask about drink, and get actual amounts.
    direction: A habit of many years may explain a problem of two months.
  dependence:
    label: Needs a drink first thing in the morning
    weight: 2
    topics: [tremor, alcohol, cutting-down]
    tells: [first thing]
    why: Drinking to stop the morning shakes means that he is dependent, and will withdraw in hospital unless treated.
    question: Do your hands ever shake?
    nudge: Ask how steady his hands are.
    direction: It predicts what may happen on his first night in hospital.
  jaundice:
    label: Yellow eyes
    weight: 3
    topics: [jaundice]
    tells: [yellow]
    why: Jaundice with ascites places the fault in the liver.
    question: Have your skin or eyes looked yellow?
    nudge: Ask whether anyone has remarked on the colour of his eyes or skin.
    direction: It would show which organ is behind the swelling.
  bruising:
    label: Bruises easily
    weight: 2
    topics: [bruising]
    tells: [bruise]
    why: It reflects low clotting factors and platelets, and shows that the disease is long-standing.
    question: Do you bruise or bleed easily?
    nudge: Ask how his skin takes small knocks.
    direction: It is a bedside test of protein synthesis.
  oedema:
    label: Swelling of both ankles
    weight: 1
    topics: [leg-swelling]
    tells: [ankles]
    why: Oedema shows that the girth is fluid. In heart failure the legs usually swell first.
    question: Have your legs been swollen?
    nudge: Find out whether anything else has swollen.
    direction: It helps to tell fluid from fat or gas.
  no-bleed:
    label: No haematemesis or melaena
    weight: 2
    topics: [haematemesis, blood-in-stool]
    tells: [either end]
    why: Variceal bleeding is the complication most likely to kill him quickly.
    question: Have you vomited any blood?
    nudge: Screen for blood loss from the gut.
    direction: One complication would make this an emergency.
  no-confusion:
    label: No confusion
    weight: 1
    topics: [confusion, memory]
    tells: [muddled]
    why: Encephalopathy would change his prognosis and treatment.
    question: Have you been confused or drowsy?
    nudge: Ask how clear his thinking has been.
    direction: The brain can suffer when another organ fails.
  painless:
    label: No abdominal pain
    weight: 1
    topics: [abdominal-pain]
    tells: [actual pain]
    why: Pain would suggest infected fluid or a venous thrombosis, though infection can be silent.
    question: Do you have any pain in your tummy?
    nudge: Check whether the swelling hurts.
    direction: Tenderness would suggest a complication.
  no-needles:
    label: No exposure to needles
    weight: 1
    topics: [blood-exposure, recreational-drugs]
    tells: [needle]
    why: Viral hepatitis often coexists with alcohol, and is treatable.
    question: Have you had any tattoos or blood transfusions?
    nudge: Ask about past exposure to other people's blood.
    direction: One obvious cause does not exclude a second.
examination:
  general:
    finding: Mildly jaundiced, with wasted shoulders. Palmar erythema, Dupuytren's contractures and nine spider naevi on the chest. No flap.
    required: The stigmata show that the disease is chronic.
    nudge: Study his hands, eyes and upper chest.
  abdominal:
    finding: Distended but not tense or tender, with an everted umbilicus, dilated wall veins and shifting dullness. The spleen is ballotable. The liver cannot be felt.
    required: It confirms ascites and portal hypertension.
    nudge: Percuss his abdomen, then roll him and percuss again.
  cardiovascular:
    finding: Pulse regular and full. JVP not raised. Heart sounds normal. Pitting oedema to mid-shin.
    required: A raised JVP would point to the heart or pericardium.
    nudge: Look at his neck veins before you settle on a cause.
  cognition: {finding: Alert and oriented. Attention intact. He copies a five-pointed star accurately.}
  respiratory: {finding: Shallow breaths with reduced expansion at both bases. No crackles.}
  skin: {finding: "Spider naevi, scratch marks and forearm bruises. White nails and sparse body hair."}
  legs: {finding: Pitting oedema to mid-shin on both sides. Calves not tender. Pulses present.}
  breast: {finding: Soft gynaecomastia on both sides. No lump.}
  genital: {finding: With a chaperone. Both testes are small and soft.}
  eyes: {finding: "Yellow sclerae. Acuity, eye movements and fundi normal."}
  limb-neurology: {finding: "A fine tremor of the outstretched hands, with no flap. Wasted shoulder muscles. Power, reflexes and sensation normal."}
  joints: {finding: Thickened cords in both palms bend the ring fingers. No joint swelling or tenderness.}
values: {haemoglobin: 116, mcv: 104, platelets: 84, sodium: 132, urea: 2.4, creatinine: 62, bilirubin: 58, alt: 48, ast: 112, alp: 148, ggt: 340, albumin: 26, inr: 1.6, crp: 7, magnesium: 0.66, folate: 2.7, ferritin: 470, iga: 5.6, igg: 17.5, testosterone: 5.8, ammonia: 56, ethanol: 320, ca-125: 210, d-dimer: 1100}
tests:
  ascitic-tap:
    essential: New ascites must be sampled on admission for infection and its albumin gradient.
    nudge: If there is free fluid, sample it today.
    report: Clear, straw-coloured fluid. Albumin 7 g/L, giving a serum gradient of 19 g/L. Neutrophils 60 per mm³. No organisms or malignant cells.
  lft:
    essential: Bilirubin and albumin grade the severity.
    nudge: Check his bilirubin, enzymes and albumin.
  coagulation:
    essential: The INR measures synthetic function.
    nudge: Clotting is a test of what the body can still manufacture.
  ultrasound-abdomen:
    essential: It shows the liver's texture, the portal vein and any tumour.
    alternatives: [ct-abdomen-pelvis]
    nudge: Image the abdomen, without radiation if you can.
    report: A small, coarse liver with a nodular edge and no focal lesion. Spleen 16 cm. A large volume of free fluid. Portal and hepatic veins patent. Ducts not dilated.
    picture: {cirrhosis: true, ascites: true}
  urea-electrolytes:
    essential: Sodium and creatinine decide whether diuretics are safe.
    nudge: Know his kidney function before you move any fluid.
  ct-abdomen-pelvis: {reasonable: It excludes a tumour., report: "A shrunken, nodular liver with splenomegaly, collateral veins and ascites. No mass."}
  upper-gi-endoscopy: {reasonable: He needs screening for varices., report: Two columns of medium-sized oesophageal varices with no bleeding. Portal gastropathy.}
  liver-elastography: {reasonable: It is unreliable with ascites., report: Readings are limited by fluid. Stiffness is about 48 kPa.}
  alcohol-audit: {reasonable: It grades his drinking., report: AUDIT score 29.}
  ciwa: {reasonable: It guides treatment of withdrawal., report: CIWA-Ar score 6 with mild tremor.}
  fast-scan: {reasonable: It confirms fluid before a tap., report: Free fluid in all quadrants. No pericardial fluid.}
  urinalysis: {reasonable: It excludes protein loss., report: "Bilirubin +. Protein, blood, leucocytes and nitrites negative."}
  blood-film: {reasonable: His count is abnormal., report: Round macrocytes and target cells. Platelets reduced.}
  liver-biopsy: {inappropriate: It risks bleeding and the answer is already clear., report: Regenerative nodules ringed by fibrous bands with some fat.}
  abdominal-xray: {inappropriate: It says little about fluid and he is not obstructed., report: A hazy abdomen with central loops of normal calibre., picture: none}
  ct-staging: {inappropriate: Ultrasound and the fluid give the answer., report: A nodular liver with a large spleen and ascites. No mass or metastases.}
  mrcp: {inappropriate: The ducts are not dilated on ultrasound., report: Normal ducts within a nodular liver. Ascites.}
reasonableTests: [ggt, ast, afp, hepatitis-serology, liver-autoantibodies, immunoglobulins, ana, ferritin, iron-studies, caeruloplasmin, alpha-1-antitrypsin, b12-folate, blood-cultures, urine-culture, chest-xray, bnp, echocardiogram, group-and-save, ammonia, ethanol-level, split-bilirubin, urine-pcr, urine-electrolytes, amylase, lipase, lipids, vitamin-d, coeliac-serology, delirium-screen, ultrasound-renal, urine-acr, fibrinogen]
diagnosis:
  title: Liver cirrhosis
  code: K74.6
  synonyms: [cirrhosis, decompensated cirrhosis, alcoholic cirrhosis, alcohol-related liver disease, alcoholic liver disease, decompensated liver disease, chronic liver disease, ARLD, chronic liver failure]
  giveaways: [cirrhotic, portal hypertension]
  for:
    finding.alcohol: Twenty years of heavy drinking
    finding.jaundice: Jaundice
    exam.general: Spider naevi and palmar erythema
    test.ultrasound-abdomen: Nodular liver and large spleen
rivals:
  - title: Heart failure
    for: {finding.oedema: Oedema with ascites}
    against: {exam.cardiovascular: Normal JVP, answer.orthopnoea: No orthopnoea}
  - title: Peritoneal malignancy
    for: {answer.weight-change: Ascites with wasting}
    against: {test.ascitic-tap: High gradient and no malignant cells}
  - title: Nephrotic syndrome
    for: {test.lft: Low albumin}
    against: {finding.jaundice: Jaundice, test.urinalysis: No proteinuria}
management:
  actions:
    diuretic: {label: Start spironolactone, weight: 3, wordings: [spironolactone, aldosterone antagonist, diuretics, MRA]}
    alcohol: {label: Support lasting abstinence, weight: 3, wordings: [alcohol abstinence, stop alcohol, stop drinking, alcohol liaison, alcohol team, alcohol cessation]}
    withdrawal: {label: Monitor for and treat withdrawal, weight: 2, wordings: [CIWA, lorazepam, oxazepam, chlordiazepoxide, withdrawal regimen]}
    thiamine: {label: Give parenteral thiamine, weight: 2, wordings: [thiamine, Pabrinex, vitamin B1, B vitamins]}
    diet: {label: Limit salt and improve nutrition, weight: 2, wordings: [salt restriction, low salt, dietitian, sodium restriction, high protein diet]}
    drain: {label: Sample the fluid and drain it if it becomes tense, weight: 2, wordings: [paracentesis, ascitic drain, ascitic tap, drain ascites]}
    varices: {label: Screen for varices, weight: 2, wordings: [endoscopy, OGD, gastroscopy, variceal screening, carvedilol]}
    hepatology: {label: Involve hepatology for follow-up and tumour surveillance, weight: 2, wordings: [hepatology, gastroenterology, liver team, HCC surveillance, transplant assessment]}
  harmful:
    nsaid: {label: Giving an NSAID, penalty: 2, why: It provokes kidney failure and bleeding., wordings: [NSAID, ibuprofen, naproxen]}
    ace: {label: Giving an ACE inhibitor, penalty: 2, why: His blood pressure and kidney perfusion depend on angiotensin., wordings: [ACE inhibitor, ramipril, losartan]}
  modelPlan: Admit under hepatology. Ascitic tap today, with large-volume paracentesis and albumin if it becomes tense. Spironolactone 100 mg with salt restriction, daily weights and U&E. Dietitian review. IV thiamine and CIWA-guided lorazepam. Alcohol liaison team to support abstinence. Endoscopy for varices and six-monthly HCC surveillance.
hints:
  thinking:
    - {needs: [], leadsTo: finding.oedema, text: "A growing abdomen is fat, gas, a mass or fluid. Fluid seldom keeps to one place."}
    - {needs: [finding.oedema], leadsTo: finding.jaundice, text: "He is retaining fluid. Of heart, kidneys and liver, one announces itself by a change of colour."}
    - {needs: [finding.jaundice], leadsTo: finding.alcohol, text: You have the organ. Now ask about the commonest thing that damages it.}
  historyDone: Months of bruising came before the fluid and the colour. This is an old problem that has run out of reserve.
  examinationDone: The hands and chest show how long it has gone on. The spleen and wall veins show back-pressure.
  investigationsDone: Albumin and INR measure function better than enzymes do. A gradient above 11 g/L means that the fluid is forced out by pressure.
teaching: Ascites, jaundice, bleeding or encephalopathy marks decompensation of cirrhosis. Enzymes may be near normal, so judge by albumin, INR, bilirubin and platelets. Tap new ascites on admission, whatever the INR. Treat with salt restriction and spironolactone, prevent withdrawal and Wernicke's encephalopathy, and remember that abstinence does more for survival than any drug.
