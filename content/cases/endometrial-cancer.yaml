format: 1
id: susan-tahir
title: Some unexpected bleeding
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: vaginal-bleeding
hintPool: 4
patient: {name: Susan Tahir, age: 62, sex: female, manner: guarded}
setting: GP surgery, 16:30
briefing: She would not tell the receptionist what the appointment was for. She checks that the door is shut before sitting down.
vitals: {heartRate: 78, bloodPressure: 144/86, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.6}

topics:
  tamoxifen:
    name: Tamoxifen
    examples: [Have you taken tamoxifen?, Have you ever been on tamoxifen?, Are you on tamoxifen for breast cancer?]
  after-sex:
    name: Bleeding after sex
    examples: [Any bleeding after sex?, Do you bleed after intercourse?, Any postcoital bleeding?]

symptoms:
  vaginal-bleeding:
    answer: I've had a little bleeding. From the front. | Some bleeding, down below.
    onset: It started about three months ago. I hoped it would stop. | Three months.
    onset-speed: It was just there one morning. | Without any warning.
    trigger: Nothing brought it on. It wasn't after anything, if that's what you mean. | It came by itself.
    site: From the vagina. I checked. It's on the pad, not in the toilet. | Definitely the vagina.
    character: Pink or brown at first. Lately it's been fresh red. No clots. | Brownish, and now red.
    severity: A panty liner used to do. Last week I needed proper pads. | Light, but I've needed proper pads lately.
    timing: It keeps coming back. Five or six times, a few days each. | It keeps coming back, with no pattern.
    progression: It keeps coming back, and there's more each time. | It's increasing, and it keeps coming back.
    aggravating: Nothing that I can tell. | Nothing in particular.
    relieving: It stops by itself. | Nothing I do.
    treatments-tried: I haven't tried anything. | Nothing.
    previous-episodes: Never, until these last months. | No, not before this.
  genital-symptoms:
    answer: There's a watery discharge between times. It is not sore. | Something watery, yes.
    onset: About two months. | A couple of months.
    character: Thin and pinkish. It doesn't smell. | Thin and pink.
answers:
  complaint: It's rather personal. I've had some bleeding that I wasn't expecting. | A bit of bleeding, down below.
  tell-more: I don't find it easy to talk about. It's probably nothing. | I've not told anyone.
  ideas: I wondered if it was just hormones settling. | Hormones, I hoped.
  concerns: I know what it can mean. That's why I didn't come. | Something serious. And being examined.
  expectations: I'd like to be told it's normal. | Reassurance, I suppose.
  impact: I've stopped going swimming with my friend. | I'm always checking.
  periods: My periods stopped six years ago, at fifty-six. They were always few and far between. | They stopped six years ago.
  last-period: My last proper period was six years ago, when I was fifty-six. | Six years ago, at fifty-six.
  contraception: I've never taken HRT, or the pill. | No HRT, ever.
  obstetric-history: I never fell pregnant. We did try. | I never fell pregnant.
  pregnancy: Hardly, at my age. | No.
  sexual-history: I'm married. We haven't, for some years. | Only my husband, and not for years.
  sexual-function: We don't have sex now. I'm not dry or sore. | No dryness or soreness.
  abdominal-pain: I've no pain. | Nothing hurts.
  bloating: I'm not bloated. | No swelling.
  weight-change: I've always been big, about seventeen stone. It hasn't changed. | Seventeen stone, as ever.
  appetite: My appetite's normal. | No change.
  haematuria: It isn't in my water. | My urine's clear.
  urinary: My waterworks are normal. | No trouble there.
  blood-in-stool: It isn't from the back passage. | No blood in my motions.
  bowel-habit: My bowels are as usual. | No change.
  bruising: I don't bruise easily. | No other bleeding.
  injury: I've had no injury. | Nothing like that.
  anxiety: Only about this. | I'm not a worrier as a rule.
  medical-history: I have type 2 diabetes and blood pressure. | Diabetes and blood pressure.
  diabetes: I've had type 2 diabetes for eight years. It's fairly well controlled. | Type 2 diabetes, on tablets.
  blood-pressure: My blood pressure is treated. | It's a little high.
  cholesterol: I take a statin. | My cholesterol's treated.
  cancer-history: I've never had cancer, or taken tamoxifen. | No, never.
  surgery: I've had no operations. | None.
  previous-care: My last smear was two years ago, and normal. I've seen nobody about this. | Only my smear, which was normal.
  medication: Metformin for my diabetes, ramipril and atorvastatin. | The diabetes tablet, ramipril and a statin.
  blood-thinners: I take no blood thinners. | Not even aspirin.
  supplements: I take nothing herbal. | No supplements.
  allergies: I have no allergies. | None.
  family-history: My father had heart trouble. No bowel or womb problems that I know of. | Only my father's heart.
  smoking: I've never smoked. | Never.
  alcohol: I don't drink. | No alcohol.
  recreational-drugs: Certainly not drugs. | Never.
  diet: I eat more than I should. | Ordinary meals.
  exercise: I used to swim once a week. | Very little now.
  occupation: I do the books for a garage. | I'm a bookkeeper.
  living-situation: I live with my husband. He doesn't know I'm here. | With my husband.
  support: My husband would come with me, if I asked. | My husband, and one good friend.
  travel: I've not been abroad lately. | No travel.
  immunisation: I have my flu jab each year. | Up to date.
  driving: I drive. | Yes.
  tamoxifen: I've never taken tamoxifen. | No, never that.
  after-sex: The bleeding isn't after sex. We haven't, for some years. | It has nothing to do with that.
findings:
  menopause:
    label: Six years past a late menopause
    weight: 3
    topics: [periods, last-period]
    tells: [six years ago]
    why: Any bleeding more than a year after the last period needs urgent investigation.
    question: When was your last period?
    nudge: Establish where she is in her reproductive life.
    direction: The same symptom means different things at different stages.
  recurrent:
    label: Bleeding is recurrent
    weight: 2
    topics: [vaginal-bleeding.timing, vaginal-bleeding.progression]
    tells: [keeps coming back]
    why: Recurrent bleeding is more likely to be malignant than a single episode.
    question: How often has the bleeding happened?
    nudge: She is minimising. Ask about the pattern over time.
    direction: Once and repeatedly carry different risks.
  discharge:
    label: Watery discharge, without soreness
    weight: 1
    topics: [genital-symptoms]
    tells: [watery]
    why: A thin, blood-stained discharge can come from the tumour. Atrophy usually causes soreness.
    question: Have you had any vaginal discharge?
    nudge: Ask what else she has noticed down below.
    direction: Local symptoms help to place the source.
  no-hrt:
    label: Not taking HRT
    weight: 2
    topics: [contraception]
    tells: [HRT]
    why: There is no prescribed hormone to explain the bleeding.
    question: Do you take any hormone replacement?
    nudge: Ask about hormone treatment.
    direction: It is a common innocent explanation.
  nulliparous:
    label: No pregnancies
    weight: 2
    topics: [obstetric-history]
    tells: [fell pregnant]
    why: Nulliparity and anovulation mean years of oestrogen without progesterone.
    question: Have you ever been pregnant?
    nudge: Ask gently about her obstetric history.
    direction: Her lifetime hormone exposure matters.
  obesity:
    label: Long-standing obesity
    weight: 2
    topics: [weight-change]
    tells: [seventeen stone]
    why: Fat converts androgens to oestrogen, and is the largest risk factor.
    question: Has your weight changed?
    nudge: Ask about her weight, now and in the past.
    direction: The ovaries are not the only source of hormones.
  diabetes:
    label: Type 2 diabetes
    weight: 1
    topics: [medical-history, diabetes, medication]
    tells: [diabetes]
    why: Insulin resistance adds to the risk.
    question: Do you have any medical conditions?
    nudge: Review her long-term conditions.
    direction: Metabolic health bears on this complaint.
  smear:
    label: Normal smear two years ago
    weight: 1
    topics: [previous-care]
    tells: [smear]
    why: It makes cervical cancer less likely, and says nothing about the endometrium.
    question: Are you up to date with your screening tests?
    nudge: Check her screening history.
    direction: It changes the odds for one possible source.
examination:
  general: {finding: BMI 40. No pallor or wasting.}
  pelvic:
    finding: With a chaperone. The vulva and vagina are healthy and well oestrogenised. The cervix looks normal, with a little dark blood coming through the os. The uterus is mobile and perhaps slightly bulky. No adnexal mass.
    required: It excludes vulval, vaginal and cervical causes and shows where the blood comes from.
    nudge: With consent and a chaperone, look for the source with a speculum.
  abdominal:
    finding: Obese, soft and not tender. No mass or ascites.
    required: A mass or ascites would suggest advanced or ovarian disease.
    nudge: Feel her abdomen first.
values: {fsh: 48, lh: 27, haemoglobin: 122, hba1c: 56, glucose: 8.6, platelets: 412}
tests:
  ultrasound-pelvis:
    essential: A lining thicker than 4 mm needs a biopsy. Referral should not wait for the scan.
    alternatives: [hysteroscopy]
    nudge: A transvaginal scan gives the one measurement that matters.
    report: The endometrium is 17 mm thick, irregular and vascular. Both ovaries are small. No free fluid.
    picture: {uterus: thick-endometrium}
  fbc:
    essential: It checks for anaemia after three months of bleeding.
    nudge: Check her blood count.
  hysteroscopy: {reasonable: It gives the tissue diagnosis., report: "A friable, irregular growth at the fundus. Biopsy shows grade 1 endometrioid adenocarcinoma."}
  mri-pelvis: {reasonable: It stages the disease after biopsy., report: A mass in the cavity invades less than half of the myometrium. Cervix and nodes clear.}
  urinalysis: {reasonable: It helps to check the source., report: A trace of blood that may be contamination. Otherwise negative.}
  cervical-screening: {inappropriate: A screening test does not investigate symptoms and hers is in date.}
  gonadotrophins: {inappropriate: Six years without periods already establishes the menopause.}
  ct-abdomen-pelvis: {inappropriate: It is not the first test and shows the lining poorly., report: A thickened uterine cavity. No enlarged nodes or ascites.}
  ct-staging: {inappropriate: Staging follows the biopsy., report: A thickened uterine cavity. No nodes or metastases.}
reasonableTests: [ferritin, ca-125, high-vaginal-swab, sti-screen, urine-culture, chest-xray, ultrasound-abdomen, iron-studies, group-and-save]
diagnosis:
  title: Endometrial cancer
  code: C54.1
  synonyms: [endometrial carcinoma, endometrial adenocarcinoma, uterine cancer, womb cancer, cancer of the womb, endometrial malignancy, endometrioid adenocarcinoma]
  giveaways: [cancer, carcinoma]
  for:
    finding.menopause: Postmenopausal bleeding
    finding.obesity: Obesity
    finding.nulliparous: Nulliparity
    test.ultrasound-pelvis: Irregular 17 mm endometrium
rivals:
  - title: Atrophic vaginitis
    for: {finding.menopause: The commonest cause at her age}
    against: {exam.pelvic: Healthy vagina and blood from the os, test.ultrasound-pelvis: Thick lining}
  - title: Cervical cancer
    for: {finding.discharge: Bleeding and discharge}
    against: {finding.smear: Normal screening, exam.pelvic: Normal cervix}
  - title: Endometrial polyp
    for: {finding.recurrent: Recurrent light bleeding}
    against: {test.ultrasound-pelvis: Diffusely irregular lining}
management:
  actions:
    refer: {label: Refer to gynaecology on the suspected cancer pathway, weight: 3, wordings: [two week wait, 2WW, suspected cancer pathway, urgent gynaecology, urgent referral, PMB clinic]}
    biopsy: {label: Obtain an endometrial biopsy, weight: 3, wordings: [endometrial biopsy, hysteroscopy, Pipelle, endometrial sampling]}
    stage: {label: Stage and discuss at the specialist meeting, weight: 1, wordings: [MRI, staging, MDT, multidisciplinary]}
    surgery: {label: Expect hysterectomy with removal of tubes and ovaries, weight: 2, wordings: [hysterectomy, TAH BSO, salpingo-oophorectomy, TLH]}
    explain: {label: Explain the concern and offer support, weight: 1, wordings: [possibility of cancer, explain suspicion, specialist nurse, emotional support, breaking bad news]}
    optimise: {label: Improve her fitness for surgery, weight: 1, wordings: [optimise diabetes, weight management, weight loss, prehabilitation]}
    safety-net: {label: Tell her what to do if bleeding is heavy or no appointment comes, weight: 1, wordings: [safety net, heavy bleeding, return if worse, chase appointment]}
  harmful:
    oestrogen: {label: Prescribing oestrogen, penalty: 3, why: It feeds the tumour and delays diagnosis., wordings: [start HRT, vaginal oestrogen, topical oestrogen, oestrogen cream]}
    wait: {label: Waiting to see, penalty: 3, why: Cure depends on finding it early., wordings: [watch and wait, routine referral, watchful waiting]}
  modelPlan: Explain the possibility of cancer, and that it is usually curable when found early. Refer today on the suspected cancer pathway for hysteroscopy and endometrial biopsy. If confirmed, MRI and MDT discussion, then laparoscopic hysterectomy with salpingo-oophorectomy. Optimise diabetes meanwhile. Safety net for heavy bleeding or if she hears nothing in two weeks.
hints:
  thinking:
    - {needs: [], leadsTo: finding.menopause, text: "Before anything else, find out whether she should be bleeding at all."}
    - {needs: [finding.menopause], leadsTo: finding.no-hrt, text: A lining that bleeds now has been stimulated by something. Start with what she might be taking.}
    - {needs: [finding.menopause], leadsTo: exam.pelvic, text: "The blood could come from vulva, vagina, cervix or above. You can see three of the four."}
  historyDone: Add up her lifetime's oestrogen, and how little progesterone has opposed it.
  examinationDone: Everything that you can see is healthy, and the blood is coming from higher up.
  investigationsDone: At her age the lining should be 4 mm or less. Only tissue can finish the argument.
teaching: Postmenopausal bleeding is endometrial cancer until shown otherwise, although only about one in ten women will have it. Examine the vulva, vagina and cervix, and refer urgently whatever you find. Obesity, diabetes, nulliparity, late menopause and tamoxifen raise the risk. Because it bleeds early, most cases are cured by surgery.
