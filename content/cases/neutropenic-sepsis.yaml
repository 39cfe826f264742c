format: 1
id: denise-kapoor
title: Hot and shivery
specialty: Emergency medicine
difficulty: 2
presentation: fever
hintPool: 4

patient: {name: Denise Kapoor, age: 53, sex: female, manner: stoical}
setting: Emergency department, 22:15
briefing: Brought in by her husband with a temperature. She told reception that it is probably just a chill, and has only now been called through.
vitals: {heartRate: 116, bloodPressure: 98/60, respiratoryRate: 22, oxygenSaturation: 97, temperature: 38.7}

topics:
  rigors:
    name: Rigors
    examples: [Have you had any rigors?, Any uncontrollable shaking?, Have you had any rigors or shaking?]
  central-line:
    name: Lines and tubes
    examples: [Do you have a central line or a port?, Have you got a PICC or Hickman line?, "Do you have any lines, tubes or catheters in?"]

symptoms:
  fever:
    answer: I've a temperature, and I can't get warm. | I'm hot to touch but I feel cold.
    onset: Since about two this afternoon. | Eight hours or so.
    onset-speed: Fairly fast. I was all right at breakfast. | Over an hour or two.
    trigger: I was only folding the washing. | I was pottering at home.
    character: I had a bout of shivers at teatime that rattled the bed. | Shivers that rattled the bed.
    severity: It was 38.6 at home. I had shivers that rattled the bed. | 38.6, and shivering that rattled the bed.
    timing: It's been there all the time since it started. | It hasn't let up.
    progression: I feel worse than I did at teatime, I'll admit. | It's getting worse.
    aggravating: Nothing makes it worse that I can tell. | Nothing in particular.
    relieving: A blanket helps a little. | Only wrapping up.
    treatments-tried: I took two paracetamol at four and hoped for the best. | Paracetamol, six hours ago.
    previous-episodes: No, I've not had a temperature in years. | This is the first.
  mouth:
    answer: My mouth is raw, with ulcers inside both cheeks. | I've ulcers in my mouth.
    onset: For four days. | About four days.
    severity: It stings to eat, but I manage soup. | Sore enough to keep me on soup.
  sore-throat:
    answer: My throat's a bit sore, but it's mostly the ulcers in my mouth. | It's the mouth ulcers more than my throat.
    onset: Three or four days. | A few days.
  dizziness:
    answer: I go light-headed when I get up. | I'm light-headed on my feet.
    onset: Since this evening. | A few hours.
    positional: It's on standing, and it goes when I sit. | Only when I stand.
  urine-flow:
    answer: I've only passed water once since this morning, and not much. | Just once since this morning.
    onset: It's only today. | Today.
  fatigue:
    answer: I've been tired for weeks, but today I can hardly lift my head. | I'm wiped out today.
    onset: A couple of months, and far worse since lunch. | Much worse today.
  nausea-vomiting:
    answer: I feel a bit sick, but nothing's come up. | Only queasy.
    onset: On and off for a week. | About a week.
  appetite:
    answer: I've had no appetite today. | I can't face food.
    onset: It's been poor all week. | A week or so.
  hair-nails:
    answer: My hair's come out with the chemotherapy. This is a wig. The last dose was ten days ago. | I lost my hair to the chemotherapy.
    onset: About six weeks ago. | Six weeks back.
  smell-taste:
    answer: Everything tastes of tin. | Food tastes metallic.
    onset: A couple of months. | Two months.
  sweating:
    answer: I've been clammy this evening. | A bit clammy.
    onset: Since teatime. | A few hours.
  colour-change:
    answer: My husband says I look pale. | I'm told I'm pale.
    onset: Today especially. | Mostly today.

answers:
  complaint: I'm hot and shivery, that's all. My husband insisted. | It's just a temperature and the shivers.
  tell-more: I came over cold and went to lie down. I'd have waited until morning, myself. | I felt chilled and took to my bed.
  caffeine: I usually have four teas a day. | Only tea.
  bowel-habit: My bowels opened normally yesterday. | No change in my bowels.
  ideas: A chill, I expect. | Some winter bug.
  concerns: I don't want to be kept in. I've seen enough of hospitals. | Being kept in, mainly.
  expectations: Something to bring it down, and my own bed. | To go home, if I can.
  impact: I've not been able to get off the sofa. | I've done nothing since lunch.
  medical-history: I'm having chemotherapy for breast cancer. The third round was ten days ago. | Breast cancer, with chemotherapy ten days ago.
  cancer-history: I have breast cancer, found in the autumn. I had my third round of chemotherapy ten days ago. | Breast cancer. My last chemotherapy was ten days ago.
  medication: I have chemotherapy every three weeks, the last ten days ago, and sickness tablets when I need them. | Chemotherapy ten days ago, and sickness tablets.
  medication-changes: Nothing's changed. I had my usual chemotherapy ten days ago. | Only the chemotherapy, ten days back.
  steroids: I get three days of steroids with each chemotherapy, the last ten days ago. They did say it lowers my resistance. | Only with my chemotherapy, ten days ago.
  previous-care: I was at the unit for chemotherapy ten days ago. They gave me a number to ring, but I didn't like to bother them. | No doctor since my chemotherapy ten days ago.
  surgery: I had a lump taken from my left breast four months ago. Then they put a PICC line in my right arm, which is still there. | A breast operation, and the PICC line in my arm.
  blood-exposure: No tattoos or transfusions. I do have a PICC line in my right arm, which was flushed this morning. | Only my PICC line, flushed this morning.
  local-swelling: The skin round the PICC line in my right arm has been a bit pink since yesterday. | It's a little pink by my PICC line.
  rash: No rash, only a pink patch where the PICC line goes into my arm. | Just some pinkness at my PICC line.
  admissions: I stayed one night for an operation four months ago. | One night, four months back.
  breast: The scar on my left breast has healed well, and there's nothing new. | No new breast trouble.
  lumps: I've found no new lumps or glands. | Nothing new.
  urinary: There's no stinging, but I've only passed water once since this morning. | I've been just once since this morning.
  dysuria: No, it doesn't sting to pass water. | No burning.
  cough: No, I've no cough. | My chest is clear.
  breathlessness: I don't feel short of breath. | My breathing feels all right.
  diarrhoea: No, I've had no diarrhoea, and no soreness down there. | My bowels aren't loose.
  abdominal-pain: No, my tummy doesn't hurt. | No tummy pain.
  confusion: No, I know exactly where I am. | I'm not muddled.
  swallowing: I can swallow, though it's a bit sore. | Things go down all right.
  fluid-intake: I've had two cups of tea all day. | Not much to drink.
  thirst: I am rather dry. | A bit thirsty.
  weight-change: I've lost a couple of pounds since the autumn. | A pound or two down.
  antibiotics: I've had no antibiotics. | None lately.
  supplements: I take nothing from the chemist but paracetamol. | Only paracetamol.
  allergies: I've no allergies, and I've had penicillin with no trouble. | None. Penicillin is fine.
  family-history: My father had diabetes. Nothing else. | Only Dad's diabetes.
  smoking: I've never smoked. | Not ever.
  alcohol: I've not had a drink for months. | None at the moment.
  recreational-drugs: I've never taken drugs. | No, never.
  occupation: I'm a school secretary, though I'm signed off at present. | I work in a school office.
  living-situation: I live with my husband. | It's the two of us.
  support: My husband and my sister do more than enough. | I'm well looked after.
  travel: I've not been abroad for two years. | I've been nowhere.
  sick-contacts: Nobody's been poorly. I've kept away from crowds. | No one I've seen is ill.
  immunisation: I had my flu and Covid jabs in September. | I'm up to date.
  diet: It's mostly soup and yoghurt just now. | Soft, plain food.
  driving: I drive, but my husband brought me. | Yes, not tonight.
  sexual-history: There's only ever been my husband. | Just my husband.
  periods: My periods finished three years ago. | I'm past the menopause.
  last-period: My last period was three years ago. | Three years back.
  obstetric-history: I've two grown sons, both born normally. | Two children.
  rigors: I had a bout of shaking at teatime that rattled the bed. I couldn't stop it. | Once, at teatime. It rattled the bed.
  central-line: I have a PICC line in my right arm. It was flushed this morning, and it's been a bit pink since yesterday. | Only the PICC line, which is a little pink.

findings:
  chemotherapy:
    label: Chemotherapy ten days ago
    weight: 3
    topics: [medical-history, cancer-history, medication, medication-changes, steroids, previous-care, hair-nails]
    tells: [chemotherapy]
    why: Neutrophils are at their lowest seven to fourteen days after a cycle.
    question: Do you have any medical conditions?
    nudge: She volunteers little. Ask what she is being treated for.
    direction: The same temperature is trivial in one person and an emergency in another.
  line:
    label: Has a PICC line
    weight: 2
    topics: [surgery, blood-exposure, local-swelling, rash, central-line]
    tells: [PICC]
    why: A central line is a likely source, and needs its own cultures.
    question: Have you had any operations or procedures?
    nudge: Ask about recent procedures, and any sore patch of skin.
    direction: Anything that breaches the skin is a way in.
  rigor:
    label: A rigor this evening
    weight: 2
    topics: [fever.character, fever.severity, rigors]
    tells: [rattled the bed]
    why: A true rigor suggests bacteria in the blood.
    question: Have you had any uncontrollable shaking?
    nudge: Ask whether the shivering has ever got out of her control.
    direction: There is a difference between feeling chilly and something more violent.
  mucositis:
    label: Mouth ulcers
    weight: 1
    topics: [mouth, sore-throat]
    tells: [ulcers]
    why: Damaged mucosa lets mouth and gut organisms into the blood.
    question: Is your mouth sore?
    nudge: Ask about her mouth and throat.
    direction: A search for a source goes from top to toe.
  oliguria:
    label: Passing little urine
    weight: 2
    topics: [urine-flow, urinary]
    tells: [once since]
    why: A falling urine output is early evidence of poor organ perfusion.
    question: How are your waterworks?
    nudge: Find out how her waterworks have been today.
    direction: The kidneys are among the first organs to show strain.
  postural:
    label: Light-headed on standing
    weight: 1
    topics: [dizziness]
    tells: [light-headed]
    why: With a fast pulse it shows that her circulation is failing to keep up.
    question: Have you felt dizzy?
    nudge: Ask about faintness or dizziness.
    direction: It tells you whether her blood pressure is low for her.
  no-allergy:
    label: Tolerates penicillin
    weight: 1
    topics: [allergies]
    tells: [penicillin]
    why: The first-line antibiotic is a penicillin, and must be given at once.
    question: Are you allergic to any medicines?
    nudge: Check her allergies now, before you need to prescribe.
    direction: Urgent treatment should not have to wait for this answer.

examination:
  general:
    finding: Pale, shivering and wearing a wig. Alert. A PICC line in the right upper arm.
    required: She looks more ill than she admits, and the line is in plain sight.
    nudge: Take her coat off and look at her properly.
  skin:
    finding: One centimetre of pink, tender skin at the PICC exit site, with no pus or tracking. A healed left breast scar. Scalp hair lost. Perianal skin looks intact.
    required: Without neutrophils there is no pus, so slight redness matters.
    nudge: Inspect all of her skin for a way in.
  respiratory:
    required: The chest is a common source.
    nudge: Listen to her chest for a source.
  ent: {finding: Shallow ulcers inside both cheeks and a red pharynx. No thrush or exudate. Ears normal.}
  hydration: {finding: Dry tongue. Hands warm. Capillary refill 3 seconds.}
  cardiovascular: {finding: "Pulse 116, regular. JVP not visible. Heart sounds normal, with no murmur."}
  breast: {finding: With a chaperone. Healed scars on the left breast and axilla. No redness or collection.}
  rectal: {finding: Inspection only. The perianal skin is intact. A digital examination is withheld because it could seed infection.}

values: {haemoglobin: 102, white-cells: 0.9, neutrophils: 0.2, lymphocytes: 0.6, eosinophils: 0, platelets: 112, crp: 124, lactate: 2.8, urea: 8.9, creatinine: 104, procalcitonin: 4.2, pco2: 4.2, bicarbonate: 21, reticulocytes: 18, d-dimer: 1100}

tests:
  fbc:
    essential: It confirms the neutrophil count, though treatment must not wait for it.
    nudge: Send an urgent blood count with a differential.
  blood-cultures:
    essential: Paired peripheral and line cultures identify the organism and its source.
    nudge: Culture her blood, without delaying treatment.
    report: Gram-negative rods in both sets. The line sample turned positive three hours before the peripheral one.
  lactate:
    essential: It measures how poorly her tissues are perfused.
    alternatives: [vbg, abg]
    nudge: One quick blood test shows whether her tissues are short of oxygen.
  urea-electrolytes:
    essential: It detects kidney injury and guides dosing.
    nudge: Check her kidney function.
  blood-film:
    reasonable: It confirms the count.
    report: Very few neutrophils, with toxic granulation. No blasts.
  lying-standing-bp:
    reasonable: It confirms a low circulating volume.
    report: Lying 98/60. Standing 80/52, with light-headedness.
  chest-xray:
    reasonable: It looks for a source and shows the line.
    report: Clear lungs. A right-sided line ends in the lower superior vena cava.
    picture: none
  bone-marrow-biopsy:
    inappropriate: The low count is already explained.
    report: Hypocellular marrow with early recovery. No infiltrate.
  lumbar-puncture:
    inappropriate: She has no meningism, and it would delay antibiotics.
reasonableTests: [urine-culture, wound-swab, throat-swab, respiratory-virus-swab, procalcitonin, group-and-save, sputum-culture, viral-skin-swab, echocardiogram, stool-culture, c-difficile-test, fibrinogen, urinary-antigens, crossmatch]

diagnosis:
  title: Neutropenic sepsis
  code: D70.1
  synonyms: [febrile neutropenia, neutropenic fever, neutropaenic sepsis, febrile neutropaenia, sepsis with neutropenia, neutropenic septicaemia]
  giveaways: [neutropenia, neutropenic, sepsis]
  for:
    finding.chemotherapy: Day ten after chemotherapy
    finding.rigor: Fever with a rigor
    test.fbc: Neutrophils 0.2

rivals:
  - title: Influenza
    for: {briefing: A sudden winter fever}
    against: {answer.cough: No cough, test.blood-cultures: Bacteria in the blood}
  - title: Infective endocarditis
    for: {finding.line: A central line}
    against: {exam.cardiovascular: No murmur, answer.fever.onset: Only hours of fever}
  - title: Acute pyelonephritis
    for: {finding.rigor: A rigor}
    against: {answer.dysuria: No dysuria, test.urinalysis: A clear dipstick}

management:
  actions:
    antibiotics:
      label: Give piperacillin with tazobactam at once, without waiting for the count
      weight: 3
      wordings: [piperacillin, Tazocin, pip-taz, meropenem, broad-spectrum antibiotics, IV antibiotics]
    cultures:
      label: Take peripheral and line cultures
      weight: 2
      wordings: [blood cultures, line cultures, paired cultures, sepsis six]
    fluids:
      label: Give intravenous fluid and measure urine output
      weight: 2
      wordings: [IV fluids, fluid bolus, crystalloid, fluid resuscitation, sepsis six]
    oncology:
      label: Involve acute oncology
      weight: 3
      wordings: [oncology, oncologist, chemotherapy team, cancer team]
    line:
      label: Assess the line, and remove it if it is the source
      weight: 2
      wordings: [remove PICC, line removal, remove line, review PICC, source control]
    isolate:
      label: Admit to a side room
      weight: 1
      wordings: [side room, isolation, barrier nursing, admit]
  harmful:
    home:
      label: Sending her home
      penalty: 3
      why: She could die of septic shock overnight.
      wordings: [discharge home, send home, manage as an outpatient]
    nsaid:
      label: Giving an NSAID
      penalty: 1
      why: Her kidneys are underperfused and her platelets low.
      wordings: [ibuprofen, NSAID, naproxen]
  modelPlan: Take peripheral and line cultures and give IV piperacillin with tazobactam immediately. A 500 ml fluid bolus, hourly urine output and a repeat lactate, with critical care if she does not respond. Admit to a side room. Tell acute oncology tonight. Remove the PICC if it proves to be the source.

hints:
  thinking:
    - needs: []
      leadsTo: finding.chemotherapy
      text: With any fever, ask who the host is before asking where the source is. Start with her health and treatment.
    - needs: [finding.chemotherapy]
      leadsTo: test.fbc
      text: Think what that treatment does to the marrow, and on which days the effect is greatest.
    - needs: [finding.chemotherapy]
      leadsTo: finding.line
      text: Her defences may be down, so the signs will be faint. Ask about procedures that could have left a way in.
  historyDone: Set the date of her last treatment against today's rigor, then consider how quickly you need to act.
  examinationDone: The local signs are slight and she is ill. Ask what the body needs in order to make pus.
  investigationsDone: Read the differential count beside the lactate. One shows her defences and the other her circulation.

teaching: Anyone who is feverish or unwell within six weeks of chemotherapy has neutropenic sepsis until shown otherwise. Give piperacillin with tazobactam within the hour, without waiting for the count. Signs are muted because there are no neutrophils to make pus, so inspect the mouth, line and perineum, and avoid a digital rectal examination.
