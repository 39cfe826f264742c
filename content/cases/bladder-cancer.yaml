format: 1
id: valerie-drummond
title: Something is wrong with my wee
specialty: Renal and urology
difficulty: 2
presentation: urinary-symptoms
hintPool: 4
patient: {name: Valerie Drummond, age: 69, sex: female, manner: stoical}
setting: GP surgery, 10:50
briefing: She asked for a prescription over the telephone, and the receptionist booked her in instead. She has a bus to catch.
vitals: {heartRate: 76, bloodPressure: 140/82, respiratoryRate: 16, oxygenSaturation: 96, temperature: 36.6}

topics:
  clots:
    name: Clots in the urine
    examples: [Any clots?, Have you passed any clots?, Are there clots in your urine?]

symptoms:
  urinary:
    answer: My water's not been right. I expect it's cystitis. | There's something up with my wee.
    onset: About three months, on and off. | Three months or so.
    onset-speed: The first time was out of the blue. | It just happened one morning.
    trigger: Nothing. I'd done nothing different. | No reason at all.
    character: It comes out red some days. And I'm going a bit more often. | It turns red, now and then.
    severity: It doesn't stop me doing anything. | More a worry than a bother.
    timing: A day or two at a time, then it clears for weeks. Four bouts so far. | It comes and goes.
    progression: The bouts are getting closer together. | A bit more often lately.
    aggravating: Nothing that I've noticed. | There's no pattern.
    relieving: It clears up by itself. | It just stops.
    treatments-tried: Cranberry juice, and two lots of antibiotics. It came back after both. | Two lots of antibiotics, for all the good they did.
    previous-episodes: I had cystitis as a young wife, but that was quite different. | Not like this.
  haematuria:
    answer: Yes, it's been red, like wine, four times now. Last week there were little clots. | It's been red, with small clots.
    onset: The first time was three months ago. | Three months back.
    timing: For a day or two each time. It's clear today. | On and off, four bouts.
    character: Red all the way through the stream. | From start to finish.
    severity: Enough to colour the pan. | It looks a lot.
  urine-appearance:
    answer: Some days it's red, like wine. It doesn't smell. | It goes red at times.
    onset: Three months. | About three months.
  urinary-frequency:
    answer: I go a bit more often, and have to hurry. Once in the night. | A little more often than I did.
    onset: Two months or so. | A couple of months.
answers:
  complaint: Something's wrong with my wee. I only wanted a prescription. | It's my water again.
  tell-more: It keeps coming back, that's all. I feel perfectly well. | I don't want a fuss.
  ideas: Cystitis. That's what I was told. | A water infection.
  concerns: I did think it odd that it won't stay away. | I try not to think about it.
  expectations: Something stronger than last time. | A prescription.
  impact: It doesn't stop me. I get on with things. | Hardly at all.
  dysuria: No, it's painless. It's never stung. | Quite painless.
  flank-pain: No pain in my sides. It's all been painless. | None. It's painless.
  abdominal-pain: No tummy pain. | Nothing hurts.
  fever: I've had no fever or shivers. | No temperature at any point.
  urine-flow: It comes out freely. I've never been blocked. | The flow's fine.
  incontinence: I've had no accidents. | No leaking.
  vaginal-bleeding: It's not from the front passage. There's never anything on my underwear. | No, nothing on my underwear.
  blood-in-stool: Nothing from the back passage. | My motions are normal.
  weight-change: My weight's steady. | No change.
  appetite: I eat well. | Appetite's fine.
  back-pain: No back or bone pain. | My back's fine.
  cough: No cough to speak of. | Not really.
  bruising: I don't bruise or bleed anywhere else. | No bruising.
  sore-throat: I've had no sore throats. | None.
  leg-swelling: My ankles don't swell. | No swelling.
  injury: I've had no falls or knocks. | No injuries.
  recent-food: No beetroot, if that's what you mean. | Nothing unusual.
  medical-history: Only blood pressure. I've never had stones. | Just blood pressure.
  blood-pressure: My blood pressure's treated, and it's fine. | It's controlled.
  cancer-history: I've never had cancer, or radiotherapy. | No, never.
  surgery: I had my gallbladder out at fifty. | Just the gallbladder.
  admissions: Only for my gallbladder and my babies. | Nothing recent.
  previous-care: I had two lots of antibiotics over the phone. I sent a sample once, and they said it grew nothing. | Two lots of antibiotics, and a sample that grew nothing.
  antibiotics: I've had two lots of antibiotics, the last a month ago. It came back regardless. | Two lots of antibiotics, and neither worked.
  recent-illness: Only this business. No colds. | Nothing else.
  medication: I take amlodipine. | Just the one tablet, amlodipine.
  blood-thinners: I take no blood thinners, not even aspirin. | No thinners.
  supplements: Only cranberry juice. | Just cranberry.
  allergies: No allergies. | None.
  family-history: My mother had a stroke. No kidney trouble. | Only Mother's stroke.
  smoking: I smoke twenty a day, and have since I was eighteen. | Twenty a day, for fifty years.
  alcohol: A gin on a Saturday. | One drink a week.
  recreational-drugs: No drugs. | Never.
  occupation: I'm retired. I did twenty-five years in the dye house at the mill. | I worked in a dye house.
  exposures: I was up to my elbows in dye at the mill for twenty-five years. No gloves, in those days. | Dye, at the mill.
  living-situation: I live on my own, since my husband died. | By myself.
  support: I manage. My son looks in. | I've my son.
  diet: Plain food. | Meat and potatoes.
  periods: My periods finished at fifty. | Long gone.
  obstetric-history: I had two sons, normal births. | Two children.
  sexual-history: There's been nobody since my husband. | No partner.
  travel: I've never been further than Spain. | No recent travel.
  immunisation: I have my flu jab. | I'm up to date.
  driving: I don't drive. | I take the bus.
  clots: There were little clots last week. That's the fourth time my water's been red. | Small clots, the last time it was red.
  medication-changes: Nothing new, apart from two lots of antibiotics that didn't cure it. | Only the two lots of antibiotics.
findings:
  haematuria:
    label: Recurrent visible haematuria
    weight: 3
    topics: [haematuria, urine-appearance, urinary.character, clots]
    tells: [red]
    why: Unexplained visible haematuria at 45 or over needs urgent referral, even if it has stopped.
    question: Have you seen any blood in your urine?
    nudge: Ask what her urine has looked like.
    direction: Something wrong is not a symptom until you know what she has seen.
  painless:
    label: No pain
    weight: 3
    topics: [dysuria, flank-pain]
    tells: [painless]
    why: Infection and stones hurt. Bleeding without pain is a tumour until shown otherwise.
    question: Does it hurt when you pass urine?
    nudge: Check whether passing water is uncomfortable.
    direction: Infection, the usual assumption, has a cardinal symptom.
  antibiotics:
    label: Two courses of antibiotics have failed
    weight: 2
    topics: [antibiotics, previous-care, urinary.treatments-tried, medication-changes]
    tells: [lots of antibiotics]
    why: Repeated treatment for presumed infection is why women are diagnosed late.
    question: Have you tried any treatment for this?
    nudge: Find out what has been done so far.
    direction: A treatment that fails is evidence too.
  smoking:
    label: Fifty pack-years of smoking
    weight: 3
    topics: [smoking]
    tells: [twenty a day]
    why: Smoking causes about half of cases.
    question: Do you smoke?
    nudge: Ask about tobacco.
    direction: What is inhaled is later excreted.
  dyes:
    label: Worked with textile dyes
    weight: 2
    topics: [occupation, exposures]
    tells: [dye]
    why: Aromatic amines cause urothelial tumours decades after exposure.
    question: What work did you do?
    nudge: Retired is not an occupation. Ask what she did.
    direction: Some workplaces leave a risk that lasts for decades.
  source:
    label: No vaginal bleeding
    weight: 1
    topics: [vaginal-bleeding]
    tells: [underwear]
    why: Postmenopausal bleeding is easily mistaken for haematuria, and goes to a different clinic.
    question: Have you had any vaginal bleeding?
    nudge: Ask about gynaecological symptoms.
    direction: Neighbouring organs are easily confused.
  no-fever:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: It further weakens the case for infection.
    question: Have you had a fever?
    nudge: Ask about signs of infection in the rest of her.
    direction: Look for support for the working label.
examination:
  general:
    finding: Well, with tar-stained fingers. No pallor, wasting or oedema.
    required: Pallor or wasting would suggest heavy loss or advanced disease.
    nudge: Look for pallor and weight loss.
  abdominal:
    finding: Soft and not tender. Old laparoscopy scars. No suprapubic or loin mass. Bladder not palpable.
    required: It looks for a renal mass and for clot retention.
    nudge: Palpate the loins and above the pubis.
  pelvic: {finding: With a chaperone. Mild atrophy. No blood in the vagina and no urethral caruncle. No pelvic mass.}
values: {haemoglobin: 121, ferritin: 41}
tests:
  urinalysis:
    essential: It confirms blood, without the markers of infection or glomerular disease.
    nudge: Test a fresh sample in the room.
    report: Blood +++. Protein, leucocytes, nitrites and glucose negative.
  urine-culture:
    essential: It settles the question of infection, though referral need not wait.
    nudge: Find out whether anything actually grows.
    report: Many red cells of normal shape. No casts or excess of white cells. No growth.
  urea-electrolytes:
    essential: It checks for obstruction and is needed before contrast.
    nudge: The next team will want her kidney function.
  cystoscopy: {reasonable: It is the definitive test and follows urgent referral., report: A 3 cm fronded growth on the left lateral wall that bleeds on contact. Both ureteric orifices are clear.}
  ct-urogram: {reasonable: It examines the upper tracts., report: A 3 cm enhancing filling defect on the left bladder wall. Kidneys and ureters normal. No enlarged nodes.}
  ultrasound-renal: {reasonable: It may show a mass but cannot exclude one., report: Normal kidneys. A 3 cm fixed mass projects from the left bladder wall., picture: none}
  ultrasound-pelvis: {reasonable: It helps if the source is uncertain., report: A thin endometrium and normal ovaries. A 3 cm mass projects into the bladder., picture: none}
  urine-cytology: {reasonable: It can support the diagnosis but not exclude it., report: Atypical urothelial cells suspicious of a high-grade lesion.}
  ct-abdomen-pelvis: {reasonable: It shows the lesion though a urogram is better., report: A 3 cm enhancing mass on the left bladder wall. No spread. The gallbladder has been removed.}
  ct-kub: {inappropriate: She has no colic and an unenhanced scan can miss tumours., report: No stone or hydronephrosis. Possible thickening of the left bladder wall., picture: normal}
  ct-staging: {inappropriate: Staging follows resection and is needed only for invasive disease., report: A 3 cm bladder wall mass. No nodes or metastases.}
  mri-pelvis: {inappropriate: It is for staging after cystoscopy., report: A 3 cm growth on the left bladder wall. The muscle layer looks intact.}
  ultrasound-abdomen: {reasonable: It may show a kidney tumour., report: "The gallbladder has been removed. Liver, spleen and kidneys look normal.", picture: none}
reasonableTests: [urine-acr, ferritin, bladder-scan, chest-xray, urine-pcr, iron-studies]
diagnosis:
  title: Bladder cancer
  code: C67
  synonyms: [bladder carcinoma, urothelial carcinoma, transitional cell carcinoma, TCC, bladder tumour, cancer of the bladder, bladder malignancy, urothelial cancer]
  giveaways: [urothelial, cancer]
  for:
    finding.haematuria: Visible haematuria
    finding.painless: No pain
    finding.smoking: Heavy smoking
    finding.dyes: Dye exposure
rivals:
  - title: Urinary tract infection
    for: {answer.urinary-frequency: Frequency and urgency}
    against: {finding.painless: No dysuria, test.urine-culture: Sterile urine}
  - title: Renal cell carcinoma
    for: {finding.haematuria: Haematuria in a smoker}
    against: {answer.urinary-frequency: Bladder irritation, test.ct-urogram: Normal kidneys}
  - title: Ureteric stone
    for: {test.urinalysis: Blood on dipstick}
    against: {finding.painless: No colic}
management:
  actions:
    refer: {label: Refer to urology on the suspected cancer pathway, weight: 3, wordings: [two week wait, 2WW, suspected cancer pathway, urgent urology, haematuria clinic, urgent referral]}
    cystoscopy: {label: Arrange cystoscopy, weight: 3, wordings: [cystoscopy, flexible cystoscopy, flexi, camera into bladder]}
    imaging: {label: Image the upper tracts, weight: 2, wordings: [CT urogram, CTU, renal ultrasound, upper tract imaging]}
    resect: {label: Expect transurethral resection, weight: 2, wordings: [TURBT, transurethral resection, resect tumour, intravesical]}
    smoking: {label: Help her to stop smoking, weight: 2, wordings: [smoking cessation, stop smoking, nicotine replacement, quit smoking]}
    explain: {label: Explain why the referral is urgent, weight: 1, wordings: [explain suspicion, possibility of cancer, breaking bad news, specialist nurse]}
    safety-net: {label: Warn about clot retention, weight: 1, wordings: [clot retention, safety net, unable to pass urine, heavy bleeding]}
  harmful:
    antibiotics: {label: Giving a third course of antibiotics, penalty: 2, why: There is no infection and it adds to the delay., wordings: [nitrofurantoin, trimethoprim, further antibiotics, course of antibiotics]}
  modelPlan: Explain that this is not infection and raise the possibility of cancer. Refer today to the haematuria clinic on the suspected cancer pathway, for cystoscopy and CT urogram, with TURBT if a tumour is seen. Offer smoking cessation support. Safety net for heavy bleeding or clot retention.
hints:
  thinking:
    - {needs: [], leadsTo: finding.haematuria, text: She has asked for a remedy without describing a symptom. Ask what she has actually noticed.}
    - {needs: [finding.haematuria], leadsTo: finding.painless, text: The causes of this divide by whether it hurts.}
    - {needs: [finding.haematuria, finding.painless], leadsTo: finding.smoking, text: Something is bleeding without inflammation. Ask what that lining has been exposed to over her life.}
  historyDone: Bleeding that comes and goes, never hurts and ignores antibiotics, after decades of two exposures. Frequency hints at the level.
  examinationDone: A normal examination is what early disease here looks like, and gives no reassurance.
  investigationsDone: The cells are whole, the kidneys work and nothing grows. Someone needs to look inside.
teaching: Painless visible haematuria is cancer until shown otherwise, and it typically stops by itself, which makes antibiotics seem to work. Refer anyone aged 45 or over when it is unexplained or returns after treatment for infection. Women are diagnosed later than men. Smoking and work with dyes or rubber are the main risks.
