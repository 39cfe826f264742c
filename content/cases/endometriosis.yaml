format: 1
id: roisin-pillai
title: Ongoing pelvic pain
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: pelvic-pain
hintPool: 4

patient: {name: Roisin Pillai, age: 32, sex: female, manner: stoical}
setting: Outpatient clinic, 09:15
briefing: Referred to the gynaecology clinic with pelvic pain. The letter mentions a past label of irritable bowel. She says that she nearly cancelled.
vitals: {heartRate: 72, bloodPressure: 114/70, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

topics:
  cycle-link:
    name: Link with periods
    examples: [Is the pain related to your periods?, Is the pain cyclical?, Does the pain change through your cycle?]
  bowel-pain:
    name: Pain on opening the bowels
    examples: [Does it hurt to open your bowels?, Is it painful when you poo?, Any pain on passing stool?]

symptoms:
  abdominal-pain:
    answer: I get pain low in my pelvis. I'm used to it. | Yes, low down. It's an old companion.
    onset: Eight or nine years, on and off. | Since my early twenties.
    onset-speed: It crept up over the years. | Very gradually.
    trigger: Nothing started it. It's been worse since I came off the pill. | No one thing.
    site: Deep in the middle, and a bit more on the left. | Low and deep.
    radiation: Into my lower back and the tops of my legs. | My back and thighs.
    character: A dragging ache, with cramps like barbed wire. | Dragging and cramping.
    severity: Three on a good day. Eight on a bad one. | Up to eight.
    timing: It builds for days before my period and is worst during it. Then I get a better fortnight. | It peaks around my period, starting days before.
    progression: Worse each year. There are fewer good days. | Slowly worsening.
    aggravating: It's always worst from a few days before my period until it ends. | The days before my period, and during it.
    relieving: A hot-water bottle. And it was much better on the pill. | Heat, and the pill when I took it.
    meal-related: Food makes no difference. I've cut out everything in turn. | It's not related to eating.
    treatments-tried: Ibuprofen, peppermint oil and three diets. Only the ibuprofen helps, a little. | Ibuprofen, with some effect.
    previous-episodes: It's never really been away. | It's been the same story for years.
  sexual-function:
    answer: Sex hurts, deep inside, and I ache for hours afterwards. Nobody's asked before. | It hurts deep inside.
    onset: Three or four years. | A few years.
  bowel-habit:
    answer: I'm regular, but at that time of the month opening my bowels is like passing glass. | Once a month it's like passing glass.
    onset: About two years. | A couple of years.
    timing: Only while I'm bleeding. | Just those few days.
  bloating:
    answer: I swell up for about a week each month. | I get bloated at times.
    onset: For years. | A long time.
  back-pain:
    answer: My lower back aches when the pelvic pain's bad. | Only along with the rest.
    onset: Years. | As long as the other pain.
  fatigue:
    answer: I'm tired a lot. Pain is tiring. | Often tired.
    onset: A couple of years. | A long while.

answers:
  complaint: I've had pain in my pelvis for a long time. I'm not sure there's much to be done. | It's this long-running pelvic pain.
  tell-more: I've been told it's normal, or my bowel, or stress. So I get on with it. | I've mostly learned to put up with it.
  ideas: I assumed I had a low pain threshold. | I thought it was just me.
  concerns: That you'll find nothing, and I'll have imagined it. | Being told again that it's nothing.
  expectations: An explanation would be enough. | To be believed.
  impact: I miss two days of work most months. I take them as holiday. | I lose a couple of days a month.
  periods: My periods are regular and fairly heavy, and they're agonising. The pain starts days before my period, and I've been sick with it. | Regular, with pain from days before my period.
  last-period: My last period started twelve days ago. | Twelve days back.
  pregnancy: I'm not pregnant. We've been trying for eighteen months, with no luck. | No. We've been trying for eighteen months.
  obstetric-history: I've never been pregnant, though we've been trying for eighteen months. | None, after trying for eighteen months.
  contraception: None. I came off the pill because we want a baby, and we've been trying for eighteen months. | Nothing. We've been trying for eighteen months.
  sexual-history: Only my husband, for nine years. | Just my husband.
  sti-history: I've been tested twice, and it was clear both times. | Clear both times.
  genital-symptoms: No unusual discharge. | Nothing like that.
  vaginal-bleeding: I don't bleed in between, or after sex. | No other bleeding.
  diarrhoea: No diarrhoea to speak of. | Not really.
  constipation: I'm not constipated. | No.
  blood-in-stool: I've never seen blood in my stool. | None.
  urinary: My bladder's fine. No pain or blood. | No trouble.
  nausea-vomiting: I'm only sick when the pain's at its very worst. | Rarely, with bad pain.
  fever: No fevers. | None.
  weight-change: My weight's steady. | No change.
  appetite: My appetite's normal, and I don't fill up quickly. | I eat normally.
  sleep: I sleep well, apart from the bad nights. | Mostly fine.
  mood: It gets me down at times, but I'm not depressed. | A bit worn by it.
  stress: No more stress than anyone. | Nothing special.
  safety-at-home: I'm quite safe. Nobody has ever hurt me. | I'm safe.
  medical-history: I was told I had irritable bowel, at twenty-five. Nothing else. | Only that label.
  surgery: I've had no operations. | None.
  previous-care: I've seen five GPs. Blood tests, swabs and smears were normal. I've never had a scan. | Several GPs, but no scan.
  medication: Nothing prescribed. | No regular medicines.
  anti-inflammatories: I take ibuprofen about six days a month. | On the bad days.
  supplements: Folic acid, and ibuprofen when I need it. | Folic acid and ibuprofen.
  allergies: No allergies. | None.
  family-history: My mother had dreadful monthlies, and a hysterectomy at thirty-eight. No cancers. | Mum had a hysterectomy for pain.
  smoking: I've never smoked. | No.
  alcohol: A glass of wine now and then. | Very little.
  recreational-drugs: No drugs. | Never.
  occupation: I'm a veterinary nurse. | I work at a vet's.
  animals: I handle cats and dogs all day. | Plenty, at work.
  living-situation: I live with my husband. | With my husband.
  support: My husband made me keep this appointment. | He's very supportive.
  diet: I eat everything again. Cutting things out did nothing. | A normal diet.
  travel: I've not been abroad lately. | No travel.
  immunisation: I've had all my jabs, MMR included. | Up to date.
  driving: I drive. | Yes.
  cycle-link: The pain builds for days before my period, and it's worst while I bleed. | It starts days before my period, every month.
  bowel-pain: During my period, opening my bowels is like passing glass. The rest of the month it's fine. | Like passing glass, but only while I'm bleeding.

findings:
  cyclical:
    label: Pain that builds before each period
    weight: 3
    topics: [abdominal-pain.timing, abdominal-pain.aggravating, periods, cycle-link]
    tells: [before my period]
    why: The deposits respond to the cycle. Primary dysmenorrhoea begins only with the bleeding.
    question: What are your periods like?
    nudge: Ask about her menstrual cycle and how the pain fits it.
    direction: A pain that keeps a calendar is driven by hormones.
  chronic:
    label: Present for most of a decade
    weight: 1
    topics: [abdominal-pain.onset]
    tells: [eight or nine]
    why: The usual delay to diagnosis is about eight years.
    question: When did the pain start?
    nudge: Find out how far back this goes.
    direction: The length of the story rules out several causes at once.
  dyspareunia:
    label: Deep pain during sex
    weight: 3
    topics: [sexual-function]
    tells: [deep inside]
    why: It suggests deposits on the uterosacral ligaments.
    question: Do you have any pain during sex?
    nudge: Ask, with care, about intercourse.
    direction: It helps to locate the trouble, and is seldom volunteered.
  dyschezia:
    label: Painful defecation during periods
    weight: 2
    topics: [bowel-habit, bowel-pain]
    tells: [passing glass]
    why: Cyclical bowel pain suggests deep disease behind the uterus, and is often mislabelled.
    question: How are your bowels?
    nudge: Take the bowel history afresh.
    direction: An old label deserves to be tested.
  subfertility:
    label: Eighteen months without conceiving
    weight: 3
    topics: [pregnancy, obstetric-history, contraception]
    tells: [eighteen months]
    why: It supports the diagnosis, and rules out hormonal suppression as her treatment.
    question: Have you ever been pregnant?
    nudge: Ask about pregnancies, past and hoped for.
    direction: Her plans will decide which treatments suit her.
  family:
    label: Her mother had a hysterectomy for pain
    weight: 1
    topics: [family-history]
    tells: [hysterectomy]
    why: It runs in families, who may then regard severe pain as normal.
    question: Do any illnesses run in your family?
    nudge: Ask about her mother and sisters.
    direction: What a family thinks normal may be an inherited illness.
  no-infection:
    label: Negative tests for infection
    weight: 1
    topics: [sti-history]
    tells: [both times]
    why: It makes chronic pelvic infection unlikely.
    question: Have you ever had a sexually transmitted infection?
    nudge: Ask about past sexual health checks.
    direction: Old infection is another cause of the same symptoms.

examination:
  pelvic:
    finding: With a chaperone. Healthy cervix, with no discharge. The uterus is of normal size, retroverted and fixed. Tender nodules in the posterior fornix, and a tender fullness on the left.
    required: A fixed uterus and nodules suggest deep disease.
    nudge: Offer a bimanual examination, and feel behind the cervix.
  abdominal:
    finding: Soft, with mild tenderness low on the left. No mass or ascites.
    required: It excludes a large mass.
    nudge: Examine her abdomen first.
  rectal: {finding: With a chaperone. Tender nodules are felt through the front wall. Smooth mucosa and no blood.}

values: {ca-125: 62}

tests:
  ultrasound-pelvis:
    essential: A transvaginal scan finds ovarian and deep disease, though a normal one would not exclude it.
    alternatives: [mri-pelvis]
    nudge: She has never had her pelvis imaged.
    report: A 4.5 cm left ovarian cyst with uniform ground-glass contents and no solid part. The ovary is tethered behind the uterus, which does not slide against the rectum.
    picture: {adnexa: {side: left, finding: endometrioma}}
  mri-pelvis:
    reasonable: It maps deep disease before surgery.
    report: A 4.5 cm left ovarian cyst containing old blood. Thickened uterosacral ligaments, with the rectum tethered. Normal ureters.
  laparoscopy:
    reasonable: It confirms and treats.
    report: Dark and white deposits on the pelvic peritoneum, adhesions behind the uterus and a left ovarian cyst of thick brown fluid.
  ca-125:
    reasonable: With bloating and pelvic pain it is often sent. It cannot make this diagnosis, and a mild rise is common.
  colonoscopy:
    inappropriate: She has no bleeding or weight loss, and the disease lies outside the bowel.
  ct-abdomen-pelvis:
    inappropriate: It shows this disease poorly, and she is trying to conceive.
    report: A 4.5 cm left adnexal cyst, not further characterised.
reasonableTests: [sti-screen, high-vaginal-swab, urine-culture, coeliac-serology, faecal-calprotectin, ferritin, gonadotrophins, prolactin, ultrasound-renal, ultrasound-abdomen, cervical-screening, fit, testosterone, serum-hcg, iron-studies]

diagnosis:
  title: Endometriosis
  code: N80.9
  synonyms: [pelvic endometriosis, deep endometriosis, deep infiltrating endometriosis, ovarian endometriosis, endometrioma]
  giveaways: [chocolate cyst]
  for:
    finding.cyclical: Cyclical pain
    finding.dyspareunia: Deep dyspareunia
    finding.subfertility: Subfertility
    test.ultrasound-pelvis: A ground-glass cyst

rivals:
  - title: Irritable bowel syndrome
    for: {answer.bloating: Pain with bloating}
    against: {finding.cyclical: Follows her cycle, exam.pelvic: Nodules and a fixed uterus}
  - title: Pelvic inflammatory disease
    for: {finding.dyspareunia: Deep dyspareunia}
    against: {finding.no-infection: Negative tests, finding.chronic: Years without fever}
  - title: Adenomyosis
    for: {finding.cyclical: Painful periods}
    against: {exam.pelvic: A uterus of normal size}

management:
  actions:
    specialist:
      label: Refer to a specialist endometriosis service
      weight: 2
      wordings: [endometriosis centre, endometriosis service, endometriosis specialist, specialist centre, MDT]
    surgery:
      label: Offer laparoscopic treatment
      weight: 3
      wordings: [laparoscopy, excision, ablation, cystectomy, laparoscopic]
    fertility:
      label: Refer the couple for fertility assessment
      weight: 3
      wordings: [fertility referral, fertility clinic, IVF, semen analysis, assisted conception, fertility specialist]
    analgesia:
      label: Give regular analgesia on painful days
      weight: 1
      wordings: [NSAID, naproxen, mefenamic acid, paracetamol, analgesia]
    hormones:
      label: Hold back hormonal treatment while she is trying to conceive
      weight: 1
      wordings: [avoid hormonal treatment, avoid combined pill, avoid hormones, avoid COCP, avoid hormonal contraception]
    support:
      label: Explain the condition and offer support
      weight: 1
      wordings: [explain, support group, information leaflet, specialist nurse, counselling]
  harmful:
    hysterectomy:
      label: Removing her uterus or ovaries
      penalty: 3
      why: She wants children, and conservative surgery has not been tried.
      wordings: [hysterectomy, bilateral oophorectomy]
  modelPlan: Explain that the pain has a real cause, and offer a specialist nurse. Naproxen and paracetamol during periods. Refer to an endometriosis centre for laparoscopic excision, after checking ovarian reserve. Fertility referral now, with semen analysis. Continue folic acid. Avoid hormonal treatment while she is trying to conceive.

hints:
  thinking:
    - needs: []
      leadsTo: finding.cyclical
      text: Long-standing pelvic pain follows the bowel, the bladder or the month. Find out which.
    - needs: [finding.cyclical]
      leadsTo: finding.dyspareunia
      text: Hormones are driving it. To learn how deep it goes, ask what else hurts.
    - needs: [finding.cyclical]
      leadsTo: finding.subfertility
      text: Before you think of switching her cycle off, ask what she wants from it.
  historyDone: Her womb, her bowel and her sex life all hurt, and the first two to the same timetable. Think what could lie between them.
  examinationDone: A uterus should move. Something has scarred it down from behind.
  investigationsDone: The contents of that cyst are old blood. Ask what could bleed there month after month.

teaching: Suspect endometriosis when period pain disrupts life, or comes with deep dyspareunia, cyclical bowel or bladder pain, or subfertility. A normal examination and scan do not exclude it. Hormonal suppression relieves pain but does not help conception, so ask about her plans first. Deep or ovarian disease belongs with a specialist service.
