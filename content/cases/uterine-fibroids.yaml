format: 1
id: katarzyna-bell
title: My periods have changed
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: vaginal-bleeding
hintPool: 4
patient: {name: Katarzyna Bell, age: 42, sex: female, manner: stoical}
setting: Outpatient clinic, 14:00
briefing: Referred to the gynaecology clinic with a two-line letter. She has come in her work clothes and hopes to be back by three.
vitals: {heartRate: 86, bloodPressure: 122/74, respiratoryRate: 15, oxygenSaturation: 99, temperature: 36.6}

topics:
  amount:
    name: Amount of bleeding
    examples: [How many pads do you use?, How often do you change your pad or tampon?, Do you pass clots?, Any clots?, Do you flood?]
  family-plans:
    name: Plans for children
    examples: [Do you want more children?, Is your family complete?, Are you planning any more pregnancies?]

symptoms:
  vaginal-bleeding:
    answer: I bleed more than I used to, but only with my periods. There is nothing in between, and nothing after sex. | More than before, but never between periods.
    onset: About two years ago. | Two years now.
    onset-speed: Slowly. Each one a little more than the last. | It was gradual.
    trigger: Nothing changed. No new medicine, nothing. | I know of no reason.
    character: Very heavy, with clots like plums. I flood through a tampon and a pad together. Some cramp, not terrible. | Clots and flooding.
    severity: On the bad days I change every hour, and I flood at night. | I flood, and change hourly.
    timing: Every twenty-eight days, like a clock. But they last nine days instead of five. | Every twenty-eight days, for nine days.
    progression: They are getting steadily worse. | Worse each year.
    aggravating: Nothing makes a difference. | It is the same whatever I do.
    relieving: Nothing. I wait for it to finish. | Only time.
    treatments-tried: Ibuprofen on the first days. It helps a little. | Only ibuprofen.
    previous-episodes: No. They were ordinary until I was forty. | Never before.
  periods:
    answer: My periods come every twenty-eight days, but they last nine days and are very heavy. I pass clots, and I flood. | Every twenty-eight days, for nine days, with clots and flooding.
    onset: They began to change two years ago. | About two years.
    severity: On the worst days I need a new pad every hour. | Hourly changes, at worst.
    progression: Each year they are worse. | Steadily heavier.
  bloating:
    answer: My lower belly is firm and sticks out. Someone offered me a seat on the bus. | My lower belly sticks out.
    onset: About a year. | One year, perhaps.
    timing: All month. It does not change. | Always.
    progression: It has grown slowly. | Slowly bigger.
  abdominal-pain:
    answer: It is not pain so much as pressure, low down. Some cramps on the first two days. | A pressure, low down.
    onset: About a year. | A year or so.
    site: Low, in the middle. | Above the pubic bone.
    severity: Three out of ten. | Mild.
  urinary-frequency:
    answer: I pass urine every two hours, small amounts. As in pregnancy. | Every two hours.
    onset: Six months or more. | About half a year.
  urinary:
    answer: I go every two hours, but it does not burn and I empty well. | Only that I go every two hours.
    onset: Six months. | Half a year.
  fatigue:
    answer: I am drained, above all after a period. | Drained, yes.
    onset: Nearly a year. | About a year.
  breathlessness:
    answer: I am a little out of breath on stairs, and drained afterwards. | On stairs only. I feel drained.
    onset: Three or four months. | Some months.
    exertional: Only with effort. | Never at rest.
  colour-change:
    answer: My mother says I am pale. | I look pale, I am told.
    onset: Some months. | Half a year.
  lumps:
    answer: Lying down, I can feel something firm where my belly sticks out. | Something firm, where it sticks out.
    onset: A few months. | Four months, perhaps.
answers:
  complaint: My periods have changed. My GP thought I should see you. | It is about my periods.
  tell-more: I have managed so far. But it is becoming difficult. | I do not like to complain, but it is not normal for me.
  ideas: I thought it was the start of the menopause. | Age, I supposed.
  concerns: I do not want my womb removed, if there is another way. | A hysterectomy. I want to keep my womb.
  expectations: Something that works, without long off work. | A practical solution.
  impact: I stay home two days each month, in case I flood. I wear only black trousers. | I lose two days a month to flooding.
  sexual-function: Sex is not painful. | No pain with sex.
  genital-symptoms: I have no unusual discharge. | Nothing like that.
  bowel-habit: My bowels are normal, and it does not hurt to go. | No change.
  bruising: I do not bruise, and I never bled much at the dentist or in childbirth. | No bleeding trouble, even at the dentist.
  weight-change: My weight is the same. | No change.
  appetite: I eat normally. | My appetite is good.
  temperature-intolerance: I do not feel the cold especially. | No.
  dizziness: I have not been dizzy. | No dizziness.
  chest-pain: No chest pain. | None.
  exercise-tolerance: On the flat I can walk for an hour. Two flights of stairs leave me drained. | Stairs leave me drained.
  last-period: My last period began sixteen days ago. | Sixteen days ago.
  pregnancy: I am not pregnant, and I want no more children. | No, and my family is complete.
  contraception: My husband has had a vasectomy. I have no coil. | A vasectomy.
  obstetric-history: One daughter, twelve years ago, a normal birth. My family is complete. | One child, and my family is complete.
  previous-care: Only the GP. My smear last year was normal. I have had no scan. | A normal smear last year.
  medical-history: I have no illnesses. | I am healthy.
  surgery: I have had no operations. | None.
  medication: I take nothing regularly. | No medicines.
  anti-inflammatories: Ibuprofen, two days a month. | Only during my period.
  supplements: Only ibuprofen, with my period. No iron. | Just ibuprofen.
  blood-thinners: I take no blood thinners. | None.
  clot-history: I have never had a thrombosis. | No, never.
  allergies: I have no allergies. | None.
  family-history: My mother had her womb removed at forty-five, for bleeding. It was not cancer. | My mother had a hysterectomy.
  smoking: I do not smoke. | Never.
  alcohol: A glass of wine at the weekend. | Very little.
  recreational-drugs: No drugs. | Never.
  diet: I eat everything, including meat. | A normal diet.
  occupation: I manage a warehouse team. | I work in logistics.
  living-situation: I live with my husband and daughter. | With my family.
  support: My husband helps. | I have enough help.
  sexual-history: Only my husband. | One partner.
  travel: I visited my mother in Poland in the summer. | Only Poland.
  immunisation: My vaccinations are complete. | All done.
  driving: I drive. | Yes.
  amount: On the bad days I change every hour. I pass clots like plums, and I flood. | A new pad every hour, with clots and flooding.
  family-plans: I have one daughter, and I want no more children. | One child, and no more.
  sleep: I sleep well, except on the worst nights of my period. | Well, for most of the month.
findings:
  heavy:
    label: Heavy periods with flooding
    weight: 3
    topics: [periods, vaginal-bleeding.character, vaginal-bleeding.severity, impact, amount]
    tells: [flood]
    why: Flooding and clots indicate heavy loss, and its effect on her life is the reason to treat.
    question: How bad are your periods?
    nudge: She understates. Get a measure of how bad the periods are.
    direction: Practical details say more than adjectives.
  regular:
    label: Regular but prolonged periods
    weight: 2
    topics: [periods, vaginal-bleeding.timing]
    tells: [twenty-eight days]
    why: A regular cycle means that she ovulates, so the cause is structural rather than hormonal.
    question: How often do your periods come, and how long do they last?
    nudge: Map out her cycle.
    direction: Regularity separates hormonal causes from structural ones.
  bulk:
    label: Firm lower abdominal swelling
    weight: 3
    topics: [bloating, lumps]
    tells: [sticks out]
    why: A uterus that shows through the abdomen is larger than a 12-week pregnancy.
    question: Have you noticed any swelling of your tummy?
    nudge: Ask whether her shape has changed.
    direction: Some causes of this problem take up room.
  frequency:
    label: Urinary frequency
    weight: 2
    topics: [urinary-frequency, urinary]
    tells: [every two hours]
    why: Pressure symptoms will not respond to treatment aimed only at bleeding.
    question: Are you passing urine more often?
    nudge: Ask about her bladder.
    direction: The womb has close neighbours.
  anaemia:
    label: Feels drained
    weight: 2
    topics: [fatigue, breathlessness, exercise-tolerance]
    tells: [drained]
    why: Her losses have outrun her iron stores.
    question: How are your energy levels?
    nudge: Ask about her energy and stamina.
    direction: Find out what the periods are costing the rest of her.
  wishes:
    label: Wants to keep her uterus
    weight: 1
    topics: [concerns]
    tells: [my womb]
    why: Her wishes choose between several effective treatments.
    question: Is anything in particular worrying you?
    nudge: Explore her worries about treatment.
    direction: The best option depends on the woman.
  no-coagulopathy:
    label: No bleeding tendency
    weight: 1
    topics: [bruising]
    tells: [dentist]
    why: Von Willebrand disease would have shown itself earlier and elsewhere.
    question: Do you bruise or bleed easily?
    nudge: Ask how she bleeds in other situations.
    direction: The fault could be in the blood rather than the organ.
examination:
  general:
    finding: Pale conjunctivae and palmar creases. No bruising or goitre.
    required: It looks for anaemia and for a systemic cause.
    nudge: Look at her conjunctivae and hands.
  abdominal:
    finding: A firm, knobbly, non-tender mass rises from the pelvis to halfway to the umbilicus. No ascites.
    required: A palpable mass needs imaging and changes the options.
    nudge: Palpate downwards from the umbilicus.
  pelvic:
    finding: With a chaperone. Healthy cervix. The uterus is firm, irregular, mobile and the size of a 16-week pregnancy. The mass moves with the cervix. No tenderness or separate adnexal mass.
    required: It shows that the mass is uterine, and allows a view of the cervix.
    nudge: Offer a speculum and bimanual examination.
  cardiovascular: {finding: Pulse regular. A soft flow murmur. JVP not raised. No oedema.}
values: {haemoglobin: 92, mcv: 71, platelets: 428, ferritin: 5}
tests:
  fbc:
    essential: Every woman with heavy periods needs a blood count.
    nudge: Measure what the losses have done to her blood.
  ultrasound-pelvis:
    essential: It is the first test when the uterus is palpable.
    alternatives: [mri-pelvis]
    nudge: Image the pelvis in the simplest way.
    report: An enlarged uterus with several round, well-defined, whorled masses in its wall. The largest is 8 cm and presses on the bladder. One of 3 cm indents the cavity. Ovaries normal.
    picture: {uterus: fibroids}
  mri-pelvis: {reasonable: It maps the uterus before embolisation or surgery., report: Several well-defined masses of low signal in the myometrium up to 8 cm. No suspicious feature.}
  hysteroscopy: {reasonable: It assesses the cavity., report: A smooth and firm 3 cm swelling bulges into the cavity. Benign endometrium.}
  blood-film: {reasonable: She is anaemic., report: "Small, pale red cells with pencil forms."}
  ct-abdomen-pelvis: {inappropriate: Ultrasound shows the uterus better without radiation., report: A bulky and lobulated uterus. No hydronephrosis or ascites.}
  laparoscopy: {inappropriate: Imaging gives the answer without an operation., report: An enlarged uterus with several smooth and rounded swellings.}
  ultrasound-abdomen: {reasonable: It shows where the mass arises and checks the kidneys., report: A lobulated solid mass arises from the uterus. Liver and kidneys normal. No free fluid., picture: none}
reasonableTests: [ferritin, iron-studies, group-and-save, ca-125, sti-screen, ultrasound-renal, urine-culture, serum-hcg, b12-folate, high-vaginal-swab, gonadotrophins, bladder-scan, coeliac-serology, reticulocytes]
diagnosis:
  title: Uterine fibroids
  code: D25
  synonyms: [fibroids, fibroid uterus, leiomyoma, uterine leiomyoma, leiomyomata, uterine myoma, submucosal fibroid]
  giveaways: [myomectomy]
  for:
    finding.heavy: Heavy regular periods
    finding.frequency: Pressure on the bladder
    exam.pelvic: A firm irregular uterus
    test.ultrasound-pelvis: Whorled myometrial masses
rivals:
  - title: Adenomyosis
    for: {finding.heavy: Heavy periods at 42}
    against: {answer.abdominal-pain: Little pain, exam.pelvic: Irregular and not tender}
  - title: Endometrial cancer
    for: {finding.heavy: A change in bleeding}
    against: {finding.regular: Regular cycle, answer.vaginal-bleeding: No intermenstrual bleeding}
  - title: Ovarian cancer
    for: {finding.bulk: A pelvic mass}
    against: {exam.pelvic: Moves with the cervix, test.ultrasound-pelvis: Normal ovaries}
management:
  actions:
    iron: {label: Replace iron, weight: 2, wordings: [ferrous sulfate, ferrous fumarate, oral iron, iron tablets, iron replacement, iron infusion, iron supplements]}
    tranexamic: {label: Give tranexamic or mefenamic acid during periods, weight: 3, wordings: [tranexamic acid, TXA, antifibrinolytic, mefenamic acid]}
    hormonal: {label: Discuss hormonal treatment, weight: 2, wordings: [Mirena, IUS, GnRH, relugolix, progestogen, combined pill]}
    procedure: {label: Offer a procedure that keeps the uterus, weight: 3, wordings: [myomectomy, uterine artery embolisation, UAE, hysteroscopic resection, embolisation]}
    choice: {label: Explain that they are benign and decide with her, weight: 1, wordings: [benign, shared decision, discuss options, her preferences]}
    recheck: {label: Recheck her haemoglobin, weight: 1, wordings: [repeat FBC, recheck haemoglobin, recheck Hb, follow up]}
  harmful:
    transfuse: {label: Transfusing her, penalty: 1, why: She is stable and iron will correct it., wordings: [blood transfusion, transfuse, units of blood]}
    aspirin: {label: Giving aspirin, penalty: 1, why: It increases menstrual loss., wordings: [aspirin, antiplatelet]}
  modelPlan: Explain that these are benign and discuss options. Start ferrous sulfate, and tranexamic acid during periods. An IUS may not sit well in a distorted cavity, so offer a GnRH analogue as a bridge. Given the bulk and her wish to keep her uterus, arrange MRI and offer uterine artery embolisation or myomectomy. Repeat FBC in four weeks.
hints:
  thinking:
    - {needs: [], leadsTo: finding.heavy, text: "A change in periods is one of amount, rhythm or pain. Start with amount."}
    - {needs: [finding.heavy], leadsTo: finding.regular, text: "If the rhythm is intact, her hormones are working and you should look at the organ."}
    - {needs: [finding.heavy, finding.regular], leadsTo: finding.bulk, text: A structural cause may be large enough for her to notice. Ask about her abdomen.}
  historyDone: Two years of heavy, punctual periods and something slowly growing beside the bladder.
  examinationDone: What moves with the cervix is part of the uterus. Firm, lumpy and painless describes one thing.
  investigationsDone: The masses are round, sharply edged and within the muscle. The small red cells show their cost.
teaching: Heavy regular periods with pressure symptoms suggest fibroids. Examine the abdomen and pelvis, check the blood count and request an ultrasound. Tranexamic acid and iron can start at once. Size, position and the woman's wishes choose between hormonal treatment, embolisation, myomectomy and hysterectomy. Rapid growth, especially after the menopause, raises the question of sarcoma.
