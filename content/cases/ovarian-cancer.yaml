format: 1
id: hilary-nkemelu
title: Feeling bloated
specialty: Primary care
difficulty: 3
presentation: swelling
hintPool: 5
patient: {name: Hilary Nkemelu, age: 63, sex: female, manner: stoical}
setting: GP surgery, 16:10
briefing: She has booked a routine appointment, and begins by apologising for bringing something so trivial.
vitals: {heartRate: 80, bloodPressure: 134/80, respiratoryRate: 15, oxygenSaturation: 98, temperature: 36.7}
symptoms:
  bloating:
    answer: Yes, I'm bloated. My skirts won't fasten. | My tummy is rather swollen.
    onset: About four months ago. | Four months, I should think.
    onset-speed: So slowly that I hardly noticed. | Very gradually.
    trigger: Nothing had changed. Same food, same routine. | I can't account for it.
    site: All over, but more below the waist. | Mostly lower down.
    character: Firm and full. It isn't really like wind. | A solid sort of fullness.
    severity: I've gone up two skirt sizes. One manages. | Two sizes bigger.
    timing: It's there every single day, even when I wake. It never goes down. | Every single day, morning and night.
    progression: It's slowly getting bigger. | Steadily worse.
    aggravating: Nothing in particular. No one food does it. | I've found no pattern.
    relieving: Nothing. Going to the lavatory makes no difference, and it never goes down. | It never goes down, whatever I do.
    meal-related: It's there whether I eat or not, and never goes down. | It never goes down, even if I miss a meal.
    treatments-tried: I gave up bread, and tried Buscopan. Neither helped. | Buscopan and no bread, to no effect.
    previous-episodes: No. I've never had a sensitive tummy in my life. | Never had a sensitive tummy.
  appetite:
    answer: I'm full after a few mouthfuls. I leave half my dinner. | A few mouthfuls and I've had enough.
    onset: Two or three months. | About ten weeks.
    progression: I manage less and less. | It's getting worse.
  abdominal-pain:
    answer: There's a dragging ache low down in my pelvis. Nothing to make a fuss about. | A dragging ache, low down.
    onset: About two months. | A couple of months.
    site: Low down, more to the right. | Low on the right.
    character: Dull and heavy. | A dull weight.
    severity: Three out of ten. | Only a three.
    timing: Most days. | Nearly always there.
  urinary-frequency:
    answer: I need to pass water every hour or two, and twice at night. It doesn't sting. | Every hour or two, small amounts.
    onset: About three months. | Three months or so.
  urinary:
    answer: I'm passing water every hour or two. I put it down to age. | I go every hour or two.
    onset: Three months. | Some months now.
  weight-change:
    answer: I've lost half a stone, oddly, though my waist is bigger. | Half a stone down, without trying.
    onset: Over three months. | In the last few months.
  fatigue:
    answer: I tire more easily than I did. | I'm rather weary.
    onset: Two or three months. | A few months.
  bowel-habit:
    answer: My bowels are a little sluggish, every other day now. | Slightly slower than they were.
    onset: Six weeks or so. | A month or two.
  constipation:
    answer: I'm mildly constipated, which is new. | A little constipated.
    onset: About six weeks. | Some weeks.
answers:
  complaint: I've been feeling bloated. I'm sure it's only my age. | It's just some bloating, doctor.
  tell-more: I'd not have come, but I've had to buy new clothes. | It's a nuisance more than anything.
  ideas: A friend thinks it's irritable bowel. | Irritable bowel, or wheat.
  concerns: I try not to dwell. One does wonder if it's something nasty. | I hope it's nothing sinister.
  expectations: A diet sheet, perhaps, or some tablets. | Something to settle it.
  impact: I carry on as usual, in elasticated skirts. | I don't let it stop me.
  vaginal-bleeding: I've had no bleeding since my periods stopped. | No bleeding at all.
  genital-symptoms: No discharge. | Nothing of that sort.
  blood-in-stool: I've seen no blood in my motions. | No blood, and nothing black.
  diarrhoea: No diarrhoea. | Never loose.
  nausea-vomiting: I've not been sick. | No sickness.
  swallowing: Food goes down perfectly well. | No trouble swallowing.
  dysuria: It doesn't sting to pass water. | No burning.
  jaundice: I've not been yellow. | No jaundice.
  leg-swelling: My ankles are as slim as ever. | No swelling there.
  breathlessness: I'm not short of breath. | My breathing's fine.
  breast: I've no breast lumps. My last mammogram was clear. | Nothing in my breasts.
  lumps: I've not felt a definite lump. | No lumps that I can find.
  stress: I've no particular stress. | Life's quite calm.
  sleep: I sleep fairly well, apart from getting up. | Well enough.
  periods: My periods started at eleven and stopped at fifty-five. | The menopause came at fifty-five.
  last-period: My last period was eight years ago. | At fifty-five.
  contraception: I never took the pill or HRT. | No hormones, ever.
  obstetric-history: I've never been pregnant. It just didn't happen. | Never been pregnant.
  medical-history: I've no conditions to speak of. | I've always been well.
  cancer-history: I've never had cancer myself. | No, not me.
  surgery: I've had no operations. Everything's still there. | None.
  previous-care: My smear, mammogram and bowel kit were all normal last year. I've seen nobody about this. | Only routine screening, all clear.
  medication: I take nothing on prescription. | No regular medicines.
  supplements: Only the Buscopan I tried, and vitamin D. | Vitamin D, and some Buscopan.
  allergies: I have no allergies. | None.
  family-history: My sister had breast cancer at forty-four, and my mother died of it at fifty-eight. | My mother and my sister both had breast cancer.
  smoking: I've never smoked. | Never.
  alcohol: I have a sherry on Sundays. | One glass a week.
  recreational-drugs: I've never taken drugs. | Goodness, no.
  diet: Plain home cooking, with plenty of vegetables. | A sensible diet.
  exercise: I walk to work and sing in a choir. | Walking, mostly.
  occupation: I'm a librarian, three days a week. | I work in the library.
  living-situation: I live with my husband. | There's just the two of us.
  support: My husband and my church are very good. | I've plenty of people.
  sexual-history: Only my husband, and not often these days. | Just my husband.
  travel: I've not been abroad for three years. | No recent travel.
  immunisation: I'm up to date with my jabs. | All done.
  driving: I drive a little. | Yes, locally.
findings:
  persistent:
    label: Distension is constant, not fluctuating
    weight: 3
    topics: [bloating.timing, bloating.relieving, bloating.meal-related]
    tells: [never goes down]
    why: Functional bloating varies through the day. Persistent distension means a mass or fluid.
    question: Is the bloating there all the time, or does it come and go?
    nudge: Ask about the pattern of the bloating from day to day.
    direction: Gas behaves differently from other things that fill an abdomen.
  new:
    label: No previous bowel complaints
    weight: 1
    topics: [bloating.previous-episodes]
    tells: [sensitive tummy]
    why: Irritable bowel syndrome rarely begins after 50.
    question: Have you had bloating like this before?
    nudge: Find out whether this is an old problem or a new one.
    direction: The age at which a symptom first appears changes its meaning.
  satiety:
    label: Early satiety
    weight: 3
    topics: [appetite]
    tells: [few mouthfuls]
    why: Fluid and omental disease leave the stomach no room.
    question: How has your appetite been?
    nudge: Ask how she gets on at mealtimes.
    direction: It shows whether something is competing for space.
  pelvic-pain:
    label: Dragging pelvic ache
    weight: 2
    topics: [abdominal-pain]
    tells: [dragging]
    why: Frequent pelvic pain is one of the four cardinal symptoms.
    question: Have you had any pain in your tummy or pelvis?
    nudge: She makes light of things. Ask directly about discomfort.
    direction: Its site may show where the trouble starts.
  frequency:
    label: New urinary frequency
    weight: 2
    topics: [urinary-frequency, urinary]
    tells: [hour or two]
    why: A pelvic mass presses on the bladder, and is often mistaken for cystitis.
    question: Are you passing urine more often?
    nudge: Ask about her bladder.
    direction: Neighbouring organs can report on each other.
  weight:
    label: Weight loss despite a larger waist
    weight: 2
    topics: [weight-change]
    tells: [half a stone]
    why: She is losing tissue faster than she gains fluid.
    question: Has your weight changed?
    nudge: Do not assume that tighter clothes tell you her weight.
    direction: The scales and the waistband may disagree.
  family:
    label: Mother and sister had breast cancer
    weight: 2
    topics: [family-history]
    tells: [my sister]
    why: This suggests a BRCA variant, which matters for her treatment and her relatives.
    question: Do any illnesses run in your family?
    nudge: Ask what her close relatives have had.
    direction: Inherited risk can cross from one organ to another.
  nulliparous:
    label: No pregnancies
    weight: 1
    topics: [obstetric-history]
    tells: [never been pregnant]
    why: Risk rises with the lifetime number of ovulations.
    question: Have you ever been pregnant?
    nudge: Take an obstetric history.
    direction: Reproductive history alters the odds of several diseases.
examination:
  general: {finding: Some loss of flesh at the temples and shoulders. No jaundice or spider naevi.}
  abdominal:
    finding: Distended, with shifting dullness. A firm, irregular mass rises from the pelvis on the right, and you cannot get below it. Liver and spleen not felt. Bowel sounds normal.
    required: Ascites or a mass calls for urgent referral, whatever the blood tests show.
    nudge: Palpate and percuss her abdomen.
  pelvic:
    finding: With a chaperone. A fixed, hard, irregular right adnexal mass of about 10 cm, with nodules in the posterior fornix. Cervix healthy. No blood.
    required: It locates the mass and shows that it is fixed.
    nudge: Offer a bimanual examination, with a chaperone.
  rectal: {finding: With a chaperone. Firm nodules are felt through the front wall. The mucosa is smooth. Brown stool with no blood.}
values: {ca-125: 1140, haemoglobin: 112, platelets: 486, albumin: 33, crp: 19, ldh: 290, d-dimer: 1400}
tests:
  ca-125:
    essential: It is the first test in primary care for these symptoms, and feeds the risk of malignancy index.
    nudge: One blood marker is advised for a woman of this age with lasting bloating.
  ultrasound-pelvis:
    essential: It characterises the mass, though referral should not wait for it.
    alternatives: [ct-abdomen-pelvis, ct-staging]
    nudge: Image the organs below the brim of the pelvis.
    report: An 11 cm multilocular right adnexal mass with thick septa, solid areas and strong blood flow. Free fluid. Thin endometrium.
    picture: {adnexa: {side: right, finding: complex-mass}, freeFluid: true}
  fbc:
    essential: Anaemia and a high platelet count both raise the likelihood of cancer.
    nudge: A blood count is a useful screen with vague symptoms.
  ultrasound-abdomen: {reasonable: It confirms fluid and checks the liver., report: Moderate free fluid and a thickened omentum. A complex mass rises from the pelvis. The liver is smooth and the spleen normal., picture: {ascites: true}}
  ct-abdomen-pelvis: {reasonable: The specialist team will need it., report: "An 11 cm solid and cystic right adnexal mass, with ascites, peritoneal nodules and an omental cake."}
  ct-staging: {reasonable: It shows the extent., report: A complex right adnexal mass with ascites and omental deposits. Liver and chest clear.}
  ascitic-tap: {inappropriate: Sampling is for the specialist team after imaging., report: Albumin gradient 6 g/L. Clusters of adenocarcinoma cells.}
  abdominal-xray: {inappropriate: She is not obstructed and it cannot characterise a mass., report: A hazy pelvis with bowel loops displaced upwards. No dilatation., picture: none}
  mri-pelvis: {inappropriate: It is for masses that remain indeterminate after ultrasound., report: A large solid and cystic right adnexal mass with enhancing peritoneal deposits.}
  fast-scan: {reasonable: It confirms fluid quickly., report: Free fluid in the pelvis and both flanks.}
  laparoscopy: {inappropriate: Surgery is planned by the specialist team after staging., report: A right adnexal tumour with peritoneal and omental deposits.}
  pet-ct: {inappropriate: CT is the staging test., report: Intense uptake in a right pelvic mass and the omentum.}
  ct-colonography: {reasonable: Her bowels have changed and she has lost weight., report: "No lesion within the colon. A large right adnexal mass presses on it, with ascites."}
reasonableTests: [fit, coeliac-serology, ferritin, urine-culture, cea, ca-19-9, chest-xray, faecal-calprotectin, colonoscopy, bladder-scan, iron-studies, b12-folate, mammogram]
diagnosis:
  title: Ovarian cancer
  code: C56
  synonyms: [ovarian carcinoma, ovarian malignancy, cancer of the ovary, epithelial ovarian cancer, malignant ovarian tumour, ovarian ca, high-grade serous carcinoma]
  giveaways: [ovarian, ovary]
  for:
    finding.persistent: Persistent distension
    finding.satiety: Early satiety
    exam.pelvic: Fixed adnexal mass
    test.ca-125: Very high CA-125
rivals:
  - title: Irritable bowel syndrome
    for: {answer.bowel-habit: Bloating with altered bowels}
    against: {finding.new: First symptoms at 63, finding.weight: Weight loss, finding.persistent: Never fluctuates}
  - title: Colorectal cancer
    for: {finding.weight: Weight loss with constipation}
    against: {answer.blood-in-stool: No bleeding, exam.pelvic: The mass is adnexal}
  - title: Liver cirrhosis
    for: {exam.abdominal: Ascites}
    against: {answer.alcohol: Hardly drinks, exam.general: No stigmata}
management:
  actions:
    refer: {label: Refer on the urgent suspected cancer pathway to gynaecology, weight: 3, wordings: [two week wait, 2WW, suspected cancer pathway, urgent gynaecology, gynae-oncology, urgent referral]}
    stage: {label: Stage with CT, weight: 2, wordings: [staging CT, CT abdomen, CT CAP, CT scan, staging]}
    mdt: {label: Have the specialist team plan treatment, weight: 1, wordings: [MDT, multidisciplinary, risk of malignancy index, RMI]}
    treatment: {label: Expect surgery and platinum chemotherapy, weight: 2, wordings: [debulking, cytoreductive surgery, chemotherapy, carboplatin, oophorectomy]}
    genetics: {label: Offer genetic testing, weight: 2, wordings: [BRCA, genetic testing, genetics referral, genetic counselling]}
    explain: {label: Explain the concern honestly and offer support, weight: 1, wordings: [breaking bad news, explain suspicion, specialist nurse, Macmillan, emotional support]}
    safety-net: {label: Warn about obstruction and clots, weight: 1, wordings: [safety net, return if vomiting, red flags, return if worse]}
  harmful:
    ibs: {label: Treating it as irritable bowel syndrome, penalty: 3, why: This is the usual reason for late diagnosis., wordings: [mebeverine, FODMAP, peppermint oil, routine referral]}
  modelPlan: Explain suspicion of cancer honestly, with her husband if she wishes, and offer emotional support. Refer today to gynae-oncology on the suspected cancer pathway without waiting for results. She will need a staging CT and MDT discussion, then probably debulking surgery and chemotherapy, with BRCA testing. Safety net for vomiting, breathlessness or a swollen leg.
hints:
  thinking:
    - {needs: [], leadsTo: finding.persistent, text: Patients use one word for both passing wind and a truly larger abdomen. The daily pattern separates them.}
    - {needs: [finding.persistent], leadsTo: finding.satiety, text: Something is occupying space. Ask whether her stomach still has room for a meal.}
    - {needs: [finding.satiety], leadsTo: finding.frequency, text: "If the stomach is squeezed from below, the bladder may be squeezed too."}
    - {needs: [finding.persistent, finding.frequency], leadsTo: exam.pelvic, text: Gut and bladder symptoms together suggest something lying between them. Examine there.}
  historyDone: Four mild symptoms, all new and all persistent, come from neighbours of one organ. Her family history points the same way.
  examinationDone: A mass that you cannot get below arises in the pelvis. Fixity and free fluid tell you its nature.
  investigationsDone: Solid areas, blood flow and free fluid, with that marker after the menopause, give a very high risk score.
teaching: Persistent distension, early satiety, pelvic pain and urinary frequency are the symptoms of ovarian cancer. Do not diagnose new irritable bowel syndrome in a woman over 50 without examining her and measuring CA-125. Ascites or a pelvic mass needs urgent referral at once. A normal smear says nothing about the ovaries.
