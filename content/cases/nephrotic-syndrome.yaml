format: 1
id: tariq-wainwright
title: Swollen ankles
specialty: Renal and urology
difficulty: 3
presentation: swelling
hintPool: 5
patient: {name: Tariq Wainwright, age: 46, sex: male, manner: calm}
setting: Outpatient clinic, 10:00
briefing: Referred to the rapid-access medical clinic after a telephone consultation. No tests have been done yet. He is wearing unlaced trainers with his suit.
vitals: {heartRate: 76, bloodPressure: 142/88, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.6}
symptoms:
  leg-swelling:
    answer: Yes, my ankles and legs have swollen up. | My legs are quite swollen.
    onset: I first noticed sock marks about six weeks ago. | Six weeks or so.
    onset-speed: Gradually, over some weeks. | Little by little.
    trigger: I can't think of anything that changed. | No obvious reason.
    site: Both legs equally, from the feet to above the knees. | Both sides, the same.
    radiation: It began at the ankles and has climbed to my thighs. | It's moved upwards.
    character: Soft, like dough. My thumb leaves a dent. | Soft and doughy, and not painful.
    severity: I can't get my work shoes on. | Enough to need bigger shoes.
    timing: It's always there, and biggest in the evening. | Worst at the end of the day.
    progression: It's steadily increasing. | A little more each week.
    aggravating: Standing in the classroom all day. | Being on my feet.
    relieving: It goes down a bit overnight. | Putting my feet up.
    positional: The legs are smaller after lying down. | Lying down helps the legs.
    treatments-tried: I bought some flight socks. They just dig in. | Only flight socks.
    previous-episodes: No, never before. | This is new.
  facial-swelling:
    answer: My eyelids are puffy when I wake. It drains away by lunchtime. | Puffy eyelids in the mornings.
    onset: About a month. | Four weeks or so.
    timing: Every morning. | First thing, daily.
  urine-appearance:
    answer: My urine is very frothy, like the head on a beer. The colour's normal. | It's remarkably frothy.
    onset: A couple of months, so before the legs. | About two months.
    timing: Every time I go. | Always.
  urinary:
    answer: My urine's become frothy. It doesn't hurt, and I go about as often. | Only that it's frothy.
    onset: Two months or so. | A couple of months.
  weight-change:
    answer: I've gained eight kilos, without eating any more. | I'm up eight kilos.
    onset: In six weeks. | Over the past month and a half.
  fatigue:
    answer: I'm more tired than usual, and my legs feel heavy. | Somewhat tired.
    onset: About a month. | A few weeks.
  bloating:
    answer: My waistband's a little tighter. | Slightly fuller round the middle.
    onset: The past fortnight. | Two weeks.
  local-swelling:
    answer: Both ankles are swollen, but they aren't red or hot. | Just the swelling of the legs.
    onset: Six weeks. | About six weeks.
  testicular:
    answer: My scrotum has become a little puffy. It isn't painful. | Slightly swollen there, but not sore.
    onset: In the past week. | About a week.
answers:
  complaint: My ankles have swollen, and it doesn't seem to be going away. | I've come about my swollen ankles.
  tell-more: I don't feel especially ill, which is the puzzling part. | It's more inconvenient than anything.
  ideas: I wondered about my circulation, with all the standing. | Something to do with veins, perhaps.
  concerns: I read that it can be the heart. | Heart failure, I suppose.
  expectations: I'd like to understand the cause, not just take water tablets. | An explanation.
  impact: I teach sitting down now, and I've dropped badminton. | It's slowing me at work.
  breathlessness: I'm not breathless, and I sleep flat on one pillow. | No, even lying flat on one pillow.
  orthopnoea: I sleep flat on one pillow, and never wake short of breath. | One pillow, no trouble.
  exercise-tolerance: I can walk a couple of miles. My legs just feel heavy. | Two miles or so.
  chest-pain: I've had no chest pain, even on a deep breath. | None at all.
  calf-pain: Neither calf is painful. | No calf pain.
  haematuria: I've seen no blood, and my urine's never been brown. | No blood in it.
  urine-flow: The stream's normal. Perhaps slightly less of it. | It flows normally.
  flank-pain: No pain around the kidneys. | My sides are comfortable.
  jaundice: I've never been yellow. | No jaundice.
  rash: I've had no rash, in the sun or otherwise. | No rashes.
  joint-pain: My joints are fine. | No joint pains.
  sore-throat: I've had no sore throat lately. | My throat's been fine.
  appetite: My appetite's normal. | I eat as usual.
  sleep: I sleep well. | No trouble sleeping.
  bowel-habit: My bowels are regular, with no change. | Quite normal.
  cough: I've no cough. | None.
  medical-history: I've no medical conditions. My sugar and blood pressure were normal at a check last year. | Nothing. My sugar was normal last year.
  diabetes: I'm not diabetic. My sugar was normal at a health check last year. | No, my sugar was checked and fine.
  blood-pressure: My blood pressure was normal last year. | It's never been high before.
  heart-history: I've never had heart trouble. | No heart problems.
  clot-history: I've never had a clot. | No clots.
  previous-care: I had a routine check last year, and my sugar and the rest were normal. For this, only a phone call. | Just last year's check, with a normal sugar.
  surgery: I've had no operations. | None.
  medication: I take no medicines, prescribed or otherwise. No ibuprofen either. | Nothing at all, not even ibuprofen.
  anti-inflammatories: I never take ibuprofen or the like. | No ibuprofen.
  supplements: No supplements or herbal things, and no ibuprofen. | I buy nothing, not even ibuprofen.
  allergies: I have no allergies. | None known.
  family-history: No kidney or heart disease in the family. My mother has arthritis. | Only my mother's arthritis.
  smoking: I've never smoked. | Non-smoker.
  alcohol: I'm teetotal, and always have been. | Teetotal.
  recreational-drugs: I've never used drugs. | None.
  diet: We cook at home. I do like salt and pickles. | Home cooking, on the salty side.
  exercise: I played badminton weekly until this. | Badminton, usually.
  occupation: I teach physics at a secondary school. | I'm a teacher.
  living-situation: I live with my wife and two sons. | With my family.
  support: My wife's very supportive. | I've plenty of help.
  travel: I've not been abroad for two years. | No recent travel.
  sexual-history: Only my wife, for twenty years. | Just my wife.
  immunisation: I've had the routine vaccinations. | The usual ones.
  driving: I drive to school. | Yes, daily.
findings:
  froth:
    label: Frothy urine
    weight: 3
    topics: [urine-appearance, urinary]
    tells: [frothy]
    why: Protein lowers surface tension, so persistent froth suggests heavy proteinuria.
    question: Have you noticed any change in how your urine looks?
    nudge: Ask about the look of his urine.
    direction: Three organs cause this sort of swelling, and one leaves evidence several times a day.
  periorbital:
    label: Puffy eyelids on waking
    weight: 3
    topics: [facial-swelling]
    tells: [eyelids]
    why: Facial oedema suggests low albumin in someone who can lie flat, and is unusual in heart failure.
    question: Have you had any swelling of your face?
    nudge: Ask whether anywhere above the neck swells.
    direction: Where fluid gathers tells you about the force behind it.
  bilateral:
    label: Both legs equally swollen
    weight: 1
    topics: [leg-swelling.site, local-swelling]
    tells: [both legs, both ankles]
    why: Symmetry points to a systemic cause.
    question: Where exactly is the swelling?
    nudge: Establish the extent of the swelling, and on which side.
    direction: It separates local causes from general ones.
  weight:
    label: Gained eight kilograms
    weight: 1
    topics: [weight-change]
    tells: [eight kilos]
    why: This is about eight litres of fluid, and a baseline for treatment.
    question: Has your weight changed?
    nudge: Ask what the scales say.
    direction: Weight is the best measure of fluid.
  no-orthopnoea:
    label: No breathlessness or orthopnoea
    weight: 2
    topics: [breathlessness, orthopnoea]
    tells: [one pillow]
    why: Heart failure with this much oedema would almost always cause breathlessness.
    question: Do you get short of breath lying flat?
    nudge: Ask about his breathing, by day and in bed.
    direction: It tests the commonest explanation.
  no-alcohol:
    label: Does not drink alcohol
    weight: 1
    topics: [alcohol]
    tells: [teetotal]
    why: It makes cirrhosis a less likely reason for a low albumin.
    question: How much alcohol do you drink?
    nudge: Cover his drinking.
    direction: The liver is another suspect.
  no-diabetes:
    label: No diabetes
    weight: 1
    topics: [diabetes, medical-history, previous-care]
    tells: [sugar]
    why: Diabetes is the commonest secondary cause in adults.
    question: Do you have diabetes?
    nudge: Ask about long-term conditions.
    direction: A common chronic illness can end in this picture.
  no-drugs:
    label: Takes no NSAIDs
    weight: 1
    topics: [medication, anti-inflammatories, supplements]
    tells: [ibuprofen]
    why: NSAIDs can injure the glomerulus, and amlodipine causes ankle oedema.
    question: Do you take any medicines?
    nudge: Take a drug history.
    direction: Several everyday tablets make ankles swell.
examination:
  general:
    finding: Comfortable lying flat, with mild periorbital oedema. No jaundice, pallor or spider naevi.
    required: It shows generalised oedema without signs of liver disease.
    nudge: Begin with his face and hands.
  cardiovascular:
    finding: Pulse regular. JVP not raised. Apex not displaced. No third sound or murmur. Pitting oedema of the legs and sacrum.
    required: A normal JVP with gross oedema argues against heart failure.
    nudge: Examine the heart, and take care over the neck veins.
  legs:
    finding: Soft pitting oedema to mid-thigh on both sides. Calves equal and not tender. No redness. Pulses present.
    required: It grades the oedema and looks for thrombosis, to which he is prone.
    nudge: Press on his shins and compare the calves.
  respiratory: {finding: Slightly dull with quiet breath sounds at both bases. No crackles.}
  abdominal: {finding: "Soft and slightly full, with a little shifting dullness. No organomegaly, dilated veins or loin tenderness."}
  skin: {finding: Stretched and shiny over the shins. White bands across the fingernails. No rash or purpura.}
  genital: {finding: With a chaperone. Mild scrotal oedema. Testes normal. No varicocele.}
values: {albumin: 19, urine-pcr: 860, creatinine: 88, total-cholesterol: 9.8, triglycerides: 3.6, adjusted-calcium: 2.3, esr: 58, fibrinogen: 6.1, igg: 4.6, vitamin-d: 26, d-dimer: 690}
tests:
  urinalysis:
    essential: A dipstick finds the protein in a minute, and the lack of blood argues against nephritis.
    nudge: Nobody with swollen legs should leave without a dipstick test.
    report: Protein ++++. Blood, leucocytes, nitrites and glucose negative.
  urine-pcr:
    essential: A ratio above 300 mg/mmol defines the heavy loss.
    alternatives: [urine-acr]
    nudge: Put a number on what he may be losing in the urine.
  lft:
    essential: The albumin completes the triad and sets his risk of thrombosis.
    alternatives: [bone-profile]
    nudge: Measure the protein that holds fluid in the vessels.
  urea-electrolytes:
    essential: Kidney function guides urgency and drug doses.
    nudge: Check his creatinine before choosing treatment.
  pla2r-antibodies: {reasonable: It identifies the commonest primary cause at his age., report: Strongly positive.}
  kidney-biopsy: {reasonable: A nephrologist may use it to find the cause., report: Thickened capillary walls with subepithelial spikes and granular IgG. No crescents or amyloid.}
  chest-xray: {reasonable: It looks for heart failure and an underlying tumour., report: Small effusions on both sides. Normal heart size and clear lungs., picture: {effusion: {side: both, size: small}}}
  ultrasound-abdomen: {reasonable: It checks the liver., report: A smooth liver and normal spleen and kidneys. Free fluid around the liver., picture: {ascites: true}}
  protein-electrophoresis: {reasonable: It screens for amyloid and myeloma., report: Low albumin and a raised alpha-2 band. No paraprotein.}
  urine-culture: {reasonable: Microscopy looks for an active sediment., report: Fatty casts and oval fat bodies. No red cell casts. No growth.}
  d-dimer: {inappropriate: It is often raised in this condition and he has no sign of a clot.}
  ct-abdomen-pelvis: {inappropriate: Urine and blood tests answer the question without contrast., report: Ascites and small pleural effusions. The renal veins are patent. No mass.}
  ctpa: {inappropriate: He is not breathless and has no chest pain., report: No embolus. Small effusions on both sides., picture: {effusion: {side: both, size: small}}}
  ct-chest: {reasonable: It may be part of a later search for an underlying tumour., report: Small effusions on both sides. No mass., picture: {effusion: {side: both, size: small}}}
  fast-scan: {reasonable: It shows the fluid quickly., report: Free fluid around the liver and in the pelvis. No pericardial fluid.}
  ct-staging: {inappropriate: "Urine and blood tests come first, and nothing suggests a tumour.", report: Ascites and small pleural effusions. No mass or enlarged nodes.}
reasonableTests: [lipids, bnp, echocardiogram, ultrasound-renal, ana, anti-dsdna, complement, anca, hepatitis-serology, syphilis-serology, free-light-chains, immunoglobulins, bence-jones, vitamin-d, ggt, ultrasound-leg-veins, urine-electrolytes, asot]
diagnosis:
  title: Nephrotic syndrome
  code: N04
  synonyms: [nephrotic, nephrosis, membranous nephropathy, membranous glomerulonephritis, primary membranous nephropathy]
  giveaways: [membranous, glomerulonephritis, minimal change]
  for:
    finding.froth: Frothy urine
    finding.periorbital: Periorbital oedema
    test.urine-pcr: Heavy proteinuria
    test.lft: Albumin of 19 g/L
rivals:
  - title: Heart failure
    for: {finding.bilateral: Bilateral oedema, finding.weight: Weight gain}
    against: {finding.no-orthopnoea: Lies flat, exam.cardiovascular: Normal JVP}
  - title: Liver cirrhosis
    for: {test.lft: Low albumin}
    against: {finding.no-alcohol: No alcohol, exam.general: No stigmata, test.urinalysis: Heavy proteinuria}
  - title: Deep vein thrombosis
    for: {briefing: Swollen legs}
    against: {finding.bilateral: Symmetrical, finding.periorbital: The face swells too}
management:
  actions:
    renal: {label: Refer urgently to nephrology to establish the cause, weight: 3, wordings: [nephrology, nephrologist, renal team, renal referral, renal biopsy, kidney biopsy]}
    diuretic: {label: Start a loop diuretic, weight: 3, wordings: [furosemide, loop diuretic, bumetanide, diuretics]}
    salt: {label: Restrict salt and fluid, weight: 2, wordings: [salt restriction, low salt, sodium restriction, fluid restriction, reduce salt]}
    ace: {label: Reduce protein loss with an ACE inhibitor or ARB, weight: 3, wordings: [ACE inhibitor, ramipril, ACEi, ARB, losartan]}
    clots: {label: Assess the need for anticoagulation, weight: 2, wordings: [anticoagulation, thromboprophylaxis, LMWH, VTE prophylaxis, warfarin, apixaban]}
    statin: {label: Treat the raised cholesterol, weight: 1, wordings: [statin, atorvastatin, lipid lowering, treat hyperlipidaemia]}
    monitor: {label: Follow his weight and kidney function, weight: 1, wordings: [daily weights, monitor renal function, monitor U&E, monitor weight]}
  harmful:
    nsaid: {label: Giving an NSAID, penalty: 2, why: It retains salt and risks acute kidney injury., wordings: [NSAID, ibuprofen, naproxen]}
    saline: {label: Giving intravenous saline, penalty: 2, why: He already carries eight extra litres., wordings: [IV fluids, fluid bolus, normal saline]}
  modelPlan: Discuss with nephrology today for a cause screen and possible kidney biopsy. Furosemide with salt restriction, aiming to lose up to 1 kg a day. Daily weights and monitor renal function. Start ramipril once stable. With albumin below 20, assess bleeding risk and start prophylactic anticoagulation. Atorvastatin and pneumococcal vaccination.
hints:
  thinking:
    - {needs: [], leadsTo: finding.no-orthopnoea, text: "General swelling comes from the heart, the liver or the kidneys. Test the first by asking about his breathing in bed."}
    - {needs: [finding.no-orthopnoea], leadsTo: finding.periorbital, text: "If he lies flat all night, fluid can settle in places that it never reaches in a cardiac patient."}
    - {needs: [finding.periorbital], leadsTo: finding.froth, text: That pattern suggests too little protein in the blood. He is either not making it or losing it somewhere.}
    - {needs: [finding.froth], leadsTo: test.urinalysis, text: Think what makes a liquid foam. A bedside test will show it.}
  historyDone: The urine changed before the legs did, and nothing points to heart or liver.
  examinationDone: He is full of fluid with flat neck veins. Think of oncotic rather than hydrostatic pressure.
  investigationsDone: Heavy loss in the urine, a low level in the blood and oedema form a named triad.
teaching: Dip the urine of everyone with oedema. Nephrotic syndrome is heavy proteinuria, low albumin and oedema, and creatinine is often normal. In adults look for diabetes, lupus, amyloid, infection, drugs and cancer. This man has PLA2R-positive membranous nephropathy. The dangers are thrombosis, infection and kidney injury, and immunosuppression is a specialist decision.
