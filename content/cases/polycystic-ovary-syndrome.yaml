format: 1
id: bronwen-asante
title: Problems with my periods
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: vaginal-bleeding
hintPool: 4
patient: {name: Bronwen Asante, age: 24, sex: female, manner: anxious}
setting: GP surgery, 12:00
briefing: She arrived twenty minutes early and has an app open on her phone, ready to show you.
vitals: {heartRate: 80, bloodPressure: 126/80, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  flushes:
    name: Hot flushes
    examples: [Any hot flushes?, Do you get hot flushes?, Have you been having hot flashes?]
  spots:
    name: Spots
    examples: [Do you have acne?, Do you get spots?, Is your skin oily or spotty?]
  menarche:
    name: First period
    examples: [How old were you when your periods started?, At what age did you have your first period?, Have your periods always been irregular?]

symptoms:
  vaginal-bleeding:
    answer: I never know when I'm going to bleed. It's only ever a proper period, though, never in between or after sex. | Only with an actual period, but I can't predict them.
    onset: They've never been regular, right from when I started at thirteen. The pill just hid it for a few years. | Since I was thirteen, really.
    onset-speed: It wasn't sudden. They've just drifted further apart. | Gradually.
    trigger: I noticed it more after I came off the pill, eighteen months ago. | It showed up again off the pill.
    character: When one finally comes it's quite heavy for about a week. It's not very painful. | Heavy when they do come.
    severity: I only had four last year. That's bad, isn't it? | Only four last year.
    timing: Every two to four months. I only had four last year. | Months apart. Four last year.
    progression: The gaps are getting longer. | They're further and further apart.
    aggravating: They seem worse the heavier I am. | Maybe my size?
    relieving: They were regular on the pill. | Only the pill.
    treatments-tried: Just spearmint tea, from a video. It did nothing. | Only herbal tea.
    previous-episodes: They were like this at school too, from thirteen. | It's been this way since thirteen.
  periods:
    answer: My periods come months apart, and they're heavy when they do. I only had four last year. That's not normal, is it? | They're really unpredictable. Only four last year.
    onset: They've been irregular since I started, at thirteen. The pill just hid it for a while. | Ever since I was thirteen.
    timing: Anything from two to four months apart, and they last a week. | Every few months.
    progression: The gaps have been stretching out. | They're getting rarer.
    severity: Quite heavy for a few days, but not very painful. | Heavy, when one comes.
  hair-nails:
    answer: I get dark hairs on my chin and tummy. I pluck every day, it's mortifying. | Coarse hairs on my chin and stomach.
    onset: Since my late teens. | About six years.
    progression: It's crept up slowly, nothing sudden. | Slowly more.
    site: Chin, upper lip, and below my belly button. | Face and tummy.
  rash:
    answer: I still get acne along my jaw, at twenty-four! And the back of my neck looks dark. | Acne, on my jaw and back.
    onset: Since my teens, and worse off the pill. | For years.
  weight-change:
    answer: I've put on twelve kilos, all round the middle. I try so hard. | Twelve kilos up.
    onset: Over three years. | In about three years.
  anxiety:
    answer: I do worry a lot about this. I'm up late searching things. | I'm anxious about it, yes.
    onset: The last few months. | A few months.
  mood:
    answer: I get down about how I look, but it doesn't last all day. | A bit low sometimes.
    onset: A year or so. | About a year.
answers:
  complaint: It's my periods. There's something wrong with them, I'm sure there is. | I'm worried about my periods.
  tell-more: I've been tracking them, and the app just keeps giving me warnings. Sorry, I'm nervous. | They just don't behave like anyone else's.
  ideas: I read about early menopause. Could it be that? | Something hormonal?
  concerns: That I'll never be able to have children. Not now, but one day. | Being infertile.
  expectations: Tests, please. I just need to know. | To find out what's wrong.
  impact: I keep buying pregnancy tests, and I've lost all my confidence. | It's always on my mind.
  last-period: My last period was eleven weeks ago. | Eleven weeks. I checked the app.
  pregnancy: I don't think I'm pregnant. A test was negative a month ago, and we're not trying. | Not that I know of, and I don't want to be yet.
  contraception: We use condoms. I came off the pill eighteen months ago, just for a break. | Condoms, every time.
  obstetric-history: I've never been pregnant. | No pregnancies.
  abdominal-pain: No pelvic pain, just mild cramps with a period. | No real pain.
  sexual-function: Sex isn't painful or dry. | No problems there.
  genital-symptoms: No unusual discharge, and nothing's changed down there. | Nothing like that.
  breast: No milk or anything from my nipples. Should there be? | No milk or discharge.
  headache: I don't get headaches, and I've never had a migraine. | No headaches or migraine.
  vision: My eyesight's fine. | No changes.
  voice-change: My voice hasn't got deeper. | No, it's no deeper.
  sweating: No hot flushes or sweats. | No flushes.
  night-sweats: No night sweats or flushes. | No flushes at night.
  temperature-intolerance: I'm not unusually hot or cold, and I get no flushes. | No flushes, and I don't feel the cold.
  bruising: I don't bruise easily. | No bruising.
  thirst: I'm not extra thirsty. | No.
  eating-behaviour: I've tried diets, but I don't starve myself or binge. | Nothing extreme.
  stress: Only this. Work's fine. | No other stress.
  sleep: I sleep fine once I put my phone down. | Mostly well.
  medical-history: I've no medical conditions. | Nothing I know of.
  clot-history: I've never had a clot, and nor has anyone in my family. | No clots.
  surgery: I've had no operations. | None.
  medication: I don't take any medicines. | Nothing.
  supplements: Only spearmint tea. No gym supplements. | Just the tea.
  allergies: No allergies. | None.
  family-history: Mum has type 2 diabetes, and my aunt took years to conceive. | Mum's got diabetes.
  diabetes: I've never been told my sugar's high. | Not that I know of.
  smoking: I don't smoke. | Never.
  alcohol: A couple of cocktails a month. | Hardly any.
  recreational-drugs: I've never taken drugs. | No.
  diet: I'm good all day, then I snack in the evening. | Too many carbs, probably.
  exercise: I do one Zumba class a week. | Not much.
  occupation: I'm a dental receptionist. | I work at a dentist's.
  living-situation: I live with my boyfriend. | With my partner.
  support: My boyfriend's lovely, and so is Mum. | I've people to talk to.
  sexual-history: Just my boyfriend, for three years. | One partner.
  sti-history: I've never had an STI. | My last test was clear.
  travel: I've not been abroad this year. | No travel.
  immunisation: I had all my jabs, HPV too. | Up to date.
  driving: I drive. | Yes.
  flushes: No, I've had no hot flushes. That's good, isn't it? | No flushes.
  spots: I still get acne along my jaw and on my back. At twenty-four! | Acne, yes, since my teens.
  menarche: I started at thirteen, and they've never been regular, except on the pill. | Thirteen, and they were irregular from the start.
findings:
  oligomenorrhoea:
    label: Only four periods a year
    weight: 3
    topics: [periods, vaginal-bleeding.timing, vaginal-bleeding.severity]
    tells: [four last year]
    why: Infrequent ovulation is one of three diagnostic criteria, and leaves the endometrium unprotected.
    question: How often do your periods come?
    nudge: Get numbers for her cycle.
    direction: Irregular can mean too often or too seldom.
  lifelong:
    label: Irregular since menarche
    weight: 1
    topics: [periods.onset, vaginal-bleeding.onset, vaginal-bleeding.previous-episodes, menarche]
    tells: [thirteen]
    why: Onset at puberty is typical. A new change would suggest another cause.
    question: When did the problem with your periods start?
    nudge: Go back to when this first began.
    direction: A lifelong pattern and a new one have different causes.
  hirsutism:
    label: Coarse facial and body hair
    weight: 3
    topics: [hair-nails]
    tells: [my chin]
    why: Hirsutism is clinical evidence of androgen excess, and is often hidden by plucking.
    question: Have you noticed any change in your hair?
    nudge: Ask sensitively about hair.
    direction: She may be removing the evidence every morning.
  acne:
    label: Persistent acne
    weight: 2
    topics: [rash, spots]
    tells: [acne]
    why: Adult acne supports androgen excess.
    question: Have you had any problems with your skin?
    nudge: Ask about her skin.
    direction: Hormones show on the surface.
  weight:
    label: Central weight gain
    weight: 2
    topics: [weight-change]
    tells: [twelve kilos]
    why: Insulin resistance drives ovarian androgen production.
    question: Has your weight changed?
    nudge: Ask tactfully about weight.
    direction: A change in either direction can disturb the cycle.
  no-galactorrhoea:
    label: No galactorrhoea
    weight: 1
    topics: [breast]
    tells: [milk]
    why: A prolactinoma is an important other cause.
    question: Have you had any discharge from your nipples?
    nudge: Ask about breast symptoms.
    direction: The pituitary is another suspect.
  no-flushes:
    label: No hot flushes
    weight: 1
    topics: [sweating, night-sweats, temperature-intolerance, flushes]
    tells: [flushes]
    why: Flushes would suggest premature ovarian insufficiency.
    question: Have you had any sweats?
    nudge: Ask about sudden heat or sweating.
    direction: Lack of oestrogen has symptoms of its own.
  fertility:
    label: Fears infertility
    weight: 1
    topics: [concerns]
    tells: [have children]
    why: Most women with this condition can conceive, and she needs to hear it.
    question: What worries you most about this?
    nudge: Find out what she is afraid of.
    direction: Your plan should answer her real question.
  diabetes:
    label: Mother has type 2 diabetes
    weight: 1
    topics: [family-history]
    tells: [diabetes]
    why: It adds to her own raised risk.
    question: Do any illnesses run in your family?
    nudge: Ask about her family's health.
    direction: It bears on her long-term risks.
examination:
  general:
    finding: BMI 32, with a waist of 98 cm. No moon face, purple striae, muscle wasting or virilisation.
    required: It records BMI and looks for Cushing's syndrome or an androgen-secreting tumour.
    nudge: Note her build and how her weight is distributed.
  skin:
    finding: Coarse hair and plucking marks on the chin, upper lip and lower abdomen. Inflammatory acne on the jaw and back. Velvety darkening of the nape and axillae.
    required: It shows androgen excess and insulin resistance.
    nudge: Look at her skin, including the face and the folds.
values: {testosterone: 2.4, lh: 14.8, fsh: 5.2, oestradiol: 210, prolactin: 340, hba1c: 39, triglycerides: 2.0}
tests:
  pregnancy-test:
    essential: Her last period was eleven weeks ago.
    alternatives: [serum-hcg]
    nudge: Exclude the commonest reason for a late period first.
  testosterone:
    essential: A mild rise supports the diagnosis, and a large one would suggest a tumour.
    nudge: Measure her androgens.
  prolactin:
    essential: Hyperprolactinaemia must be excluded.
    nudge: One pituitary hormone stops ovulation when it is high.
  gonadotrophins:
    essential: A normal FSH excludes ovarian insufficiency.
    nudge: Check the pituitary's signals to the gonads.
  tft:
    essential: Thyroid disease also disturbs the cycle.
    nudge: A gland in the neck can upset periods too.
  ultrasound-pelvis:
    reasonable: It is not needed when two criteria are already met, but it shows the endometrium.
    report: Both ovaries are enlarged, at about 13 mL, each with more than 20 small peripheral follicles. Endometrium 8 mm. No mass.
    picture: {adnexa: {side: both, finding: polycystic}}
  gad-7: {reasonable: Anxiety is common in this condition., report: GAD-7 score 8.}
  phq-9: {reasonable: Low mood is common in this condition., report: PHQ-9 score 5.}
  mri-head: {inappropriate: Her prolactin is normal and she has no pituitary symptoms.}
  laparoscopy: {inappropriate: She has no pain and the diagnosis needs no operation., report: Both ovaries are bulky with smooth pearly capsules.}
  mri-pelvis: {inappropriate: Ultrasound shows the ovaries well enough., report: "Both ovaries are enlarged, with many small peripheral follicles. No mass."}
reasonableTests: [lipids, ferritin, sti-screen, dexamethasone-suppression, cortisol, high-vaginal-swab, vitamin-d]
diagnosis:
  title: Polycystic ovary syndrome
  code: E28.2
  synonyms: [PCOS, polycystic ovarian syndrome, polycystic ovaries, polycystic ovarian disease, PCOD, Stein-Leventhal syndrome]
  giveaways: [polycystic, Rotterdam]
  for:
    finding.oligomenorrhoea: Infrequent periods
    finding.hirsutism: Hirsutism
    test.testosterone: Mildly raised testosterone
rivals:
  - title: Prolactinoma
    for: {finding.oligomenorrhoea: Infrequent periods}
    against: {finding.no-galactorrhoea: No galactorrhoea, test.prolactin: Normal prolactin}
  - title: Premature ovarian insufficiency
    for: {finding.oligomenorrhoea: Lengthening gaps}
    against: {finding.no-flushes: No flushes, test.gonadotrophins: Normal FSH}
  - title: Hypothyroidism
    for: {finding.weight: Weight gain}
    against: {finding.hirsutism: Androgen excess, test.tft: Normal TSH}
management:
  actions:
    weight: {label: Support weight loss and activity, weight: 3, wordings: [weight loss, lose weight, lifestyle advice, diet and exercise, weight management]}
    endometrium: {label: Protect the endometrium with hormonal treatment, weight: 3, wordings: [combined pill, COCP, oral contraceptive, cyclical progestogen, medroxyprogesterone, Mirena, IUS]}
    skin: {label: Treat the hair and acne, weight: 1, wordings: [hair removal, eflornithine, acne treatment, laser, benzoyl peroxide, co-cyprindiol]}
    metabolic: {label: Screen for diabetes and cardiovascular risk, weight: 2, wordings: [HbA1c, glucose tolerance test, diabetes screening, lipids, OGTT]}
    fertility: {label: Explain that pregnancy is usually possible and that help exists, weight: 2, wordings: [fertility, ovulation induction, preconception advice, letrozole]}
    metformin: {label: Consider metformin, weight: 1, wordings: [metformin, insulin sensitiser, biguanide, Glucophage]}
    wellbeing: {label: Attend to her mood, weight: 1, wordings: [psychological support, screen for depression, support group, emotional wellbeing, counselling]}
  harmful:
    oestrogen: {label: Giving oestrogen alone, penalty: 2, why: Her endometrium already has unopposed oestrogen., wordings: [oestrogen only, oestradiol patch, oestrogen alone]}
  modelPlan: Explain the condition, and that fertility is usually achievable, with ovulation induction if needed. Support weight loss of 5 to 10%. After a negative pregnancy test, induce a bleed and start the combined pill, which also helps her skin. Discuss hair removal. Check HbA1c and lipids regularly, and consider metformin. Offer psychological support and review in three months.
hints:
  thinking:
    - {needs: [], leadsTo: finding.oligomenorrhoea, text: Turn her description into a cycle length. It tells you whether she is ovulating.}
    - {needs: [finding.oligomenorrhoea], leadsTo: finding.hirsutism, text: She seldom ovulates. Look for outward signs of whichever hormone is interfering.}
    - {needs: [finding.hirsutism], leadsTo: test.testosterone, text: That suggests androgen excess. Its size separates the common cause from the sinister one.}
  historyDone: Infrequent ovulation and slow androgen effects, both dating from her teens. Two of three criteria are enough.
  examinationDone: The hair and spots reflect one hormone, and the dark folds reflect resistance to another.
  investigationsDone: The mimics are excluded and the androgen is only mildly raised. What is left is the commonest cause.
teaching: Polycystic ovary syndrome needs two of infrequent ovulation, androgen excess and polycystic ovaries, after pregnancy, thyroid disease and high prolactin are excluded. Rapid virilisation or a very high testosterone suggests a tumour. Treat what matters to the woman, protect the endometrium if gaps exceed three months, and screen for diabetes. She still needs contraception.
