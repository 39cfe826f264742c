format: 1
id: abigail-sorensen
title: A low tummy ache
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: pelvic-pain
hintPool: 4

patient: {name: Abigail Sorensen, age: 23, sex: female, manner: guarded}
setting: Gynaecology assessment unit, 14:40
briefing: Sent in by her GP with lower abdominal pain. She has kept her coat on and checks that the door is shut.
vitals: {heartRate: 88, bloodPressure: 118/72, respiratoryRate: 16, oxygenSaturation: 99, temperature: 37.8}

symptoms:
  abdominal-pain:
    answer: Yes. It aches, low down. | An ache at the bottom of my tummy.
    onset: About nine days. | Just over a week.
    onset-speed: Slowly. | It came on bit by bit.
    trigger: It began just after my period finished. | After my period.
    site: Right across the bottom. Both sides the same. | Low down, on both sides.
    radiation: A bit into my lower back. Not my shoulder. | Just my lower back.
    character: Dull. Dragging. | A heavy ache.
    severity: Five out of ten. | About five.
    timing: It's there most of the time. | Pretty constant.
    progression: A bit worse each day. | Slowly worse.
    aggravating: Walking fast. And sex. It hurts deep inside. | Moving, and sex hurts deep inside.
    relieving: A hot-water bottle. A bit. | Heat, slightly.
    meal-related: Eating makes no difference. | It's not to do with food.
    treatments-tried: Ibuprofen. It takes the edge off. | Only ibuprofen.
    previous-episodes: No. | Never before.
  genital-symptoms:
    answer: There's more discharge than normal. It's yellowish, and it smells. No sores. | A yellowish discharge.
    onset: Two or three weeks. | A few weeks.
    character: Thick. It doesn't itch. | Thick, with a smell.
  sexual-function:
    answer: Sex hurts. Deep inside. I've been making excuses. | It hurts deep inside.
    onset: The last two weeks. | A fortnight.
  vaginal-bleeding:
    answer: I've bled after sex a few times. Only a little. | I've bled after sex.
    onset: Over the last month. | About a month.
    timing: Three times. And once for no reason. | A few times.
  fever:
    answer: I've felt hot and cold. I haven't measured it. | A bit hot and cold.
    onset: Two days. | Since Monday.
  back-pain:
    answer: A dull ache, very low down. | Just low down.
    onset: Same as my tummy. | About a week.
  fatigue:
    answer: I'm a bit run down. | Tired.
    onset: This week. | A few days.

answers:
  complaint: I've got an ache, low in my tummy. | Just this tummy ache.
  tell-more: It's just there. I don't know what else to say. | I'd rather you asked me.
  ideas: A water infection? I've looked things up. I'd rather not say. | I have an idea. I hope I'm wrong.
  concerns: Whether I'll be able to have children. And that nobody at home finds out. | My fertility. And privacy.
  expectations: Tablets. And no letters to my house. | To get it sorted, quietly.
  impact: I've missed two shifts. | I've been off work.
  sexual-history: I've had a new boyfriend for two months. There was one other man this year. We don't use condoms. | A new boyfriend, and no condoms.
  sti-history: I've never been tested. He hasn't either. | Never had a test.
  contraception: I've had the implant for a year. I've never had a coil. | The implant.
  last-period: My last period started two weeks ago. It was heavier than usual. | Two weeks ago.
  periods: My periods come most months. They don't usually hurt. | Fairly regular, and not painful.
  pregnancy: I shouldn't be pregnant. I've got the implant. | No. I have the implant.
  obstetric-history: I've never been pregnant. | No pregnancies.
  itch: No itching. | It doesn't itch.
  urinary: My wee's normal. | No problems.
  dysuria: It doesn't sting. | No burning.
  nausea-vomiting: I haven't been sick. | No sickness.
  appetite: I'm eating normally. | Appetite's fine.
  bowel-habit: My bowels are normal. | No change.
  dizziness: I'm not dizzy. | No.
  fainting: I haven't fainted. | No.
  flank-pain: Nothing higher up, or under my ribs. | Not round my kidneys.
  joint-pain: My joints are fine. | No joint pain.
  rash: No rash. | None.
  safety-at-home: Nobody's hurt me or made me do anything. I'm just embarrassed. | I'm safe. It was all my choice.
  mood: I'm all right. Worried. | Not low.
  medical-history: Nothing. | No conditions.
  surgery: No operations or procedures. | None.
  previous-care: Only the GP today. She didn't examine me. | Just the GP.
  medication: No tablets. Just the implant. | Only the implant.
  anti-inflammatories: Ibuprofen, twice a day this week. | Some ibuprofen.
  supplements: Only ibuprofen. | Nothing else.
  antibiotics: No antibiotics. | None lately.
  allergies: No allergies. | None.
  family-history: Nothing I know of. | Nothing in the family.
  smoking: I vape. | Just vaping.
  alcohol: A few drinks on a Saturday. | Weekends.
  recreational-drugs: No drugs. | None.
  occupation: I work on a hotel reception. | Receptionist.
  living-situation: I live with my parents. | At home, with Mum and Dad.
  support: My best friend knows I'm here. | One friend.
  diet: Normal food. | Nothing special.
  travel: I haven't been away. | No travel.
  immunisation: I had the school ones, including HPV. | The usual jabs.
  driving: I drive. | Yes.

findings:
  bilateral:
    label: Pain on both sides of the pelvis
    weight: 2
    topics: [abdominal-pain.site]
    tells: [both sides]
    why: Ascending infection affects both tubes. Torsion, ectopic pregnancy and appendicitis are one-sided.
    question: Where is the pain?
    nudge: Have her show you exactly where it aches.
    direction: One side or two divides the causes.
  discharge:
    label: A new purulent discharge
    weight: 3
    topics: [genital-symptoms]
    tells: [yellowish]
    why: It comes from an infected cervix.
    question: Have you had any unusual vaginal discharge?
    nudge: Assure her of privacy, then ask about vaginal symptoms.
    direction: Patients seldom mention this unless they are asked.
  dyspareunia:
    label: Deep pain during sex
    weight: 2
    topics: [sexual-function, abdominal-pain.aggravating]
    tells: [deep inside]
    why: Moving the cervix stretches inflamed tubes.
    question: Do you have any pain during sex?
    nudge: Ask, tactfully, whether intercourse is comfortable.
    direction: The answer shows whether the pelvic organs are tender when moved.
  bleeding:
    label: Bleeding after sex
    weight: 2
    topics: [vaginal-bleeding]
    tells: [bled after sex]
    why: An inflamed cervix and lining bleed easily.
    question: Have you had any bleeding between periods?
    nudge: Ask about bleeding at unexpected times.
    direction: It shows whether the cervix or lining is involved.
  partner:
    label: A new partner, without condoms
    weight: 3
    topics: [sexual-history]
    tells: [new boyfriend]
    why: Being under 25 with a new partner and no barrier is the main risk.
    question: Have you had any new sexual partners?
    nudge: Take a sexual history, without judgement.
    direction: It gives you her risk, and tells you who else needs care.
  fever:
    label: Feverish for two days
    weight: 1
    topics: [fever]
    tells: [hot and cold]
    why: Fever supports infection, and a high one would call for admission.
    question: Have you had a fever?
    nudge: Ask about her temperature.
    direction: It helps to tell inflammation from a mechanical cause.
  implant:
    label: Uses a contraceptive implant
    weight: 1
    topics: [contraception, pregnancy, medication]
    tells: [implant]
    why: Pregnancy is unlikely but must still be tested for, and an implant does not prevent infection.
    question: Do you use contraception?
    nudge: Ask which contraception she relies on.
    direction: Each method protects against some things and not others.

examination:
  pelvic:
    finding: With a chaperone. Yellow mucus and pus at a red cervix, which bleeds on contact. Cervical excitation, and tenderness in both adnexa. No mass.
    required: Cervical and adnexal tenderness are enough to begin treatment.
    nudge: With her consent and a chaperone, do a speculum and bimanual examination.
  abdominal:
    finding: Tender across the lower abdomen, equally on both sides. No guarding or rebound. No tenderness over the liver or loins.
    required: It excludes peritonitis and perihepatitis.
    nudge: Palpate her abdomen, upper as well as lower.
  genital: {finding: With a chaperone. Yellow discharge at the introitus. No ulcer or wart.}
  general: {finding: Mildly flushed but not unwell. An implant is palpable in the left arm.}

values: {white-cells: 12.4, crp: 48}

tests:
  pregnancy-test:
    essential: Ectopic pregnancy must be excluded, whatever her contraception.
    alternatives: [serum-hcg]
    nudge: Do the urine test that no contraceptive excuses.
  sti-screen:
    essential: It identifies the organism, though a negative result would not exclude the diagnosis.
    nudge: Take swabs before you treat.
    report: Chlamydia trachomatis detected. Gonorrhoea and Mycoplasma genitalium not detected.
  high-vaginal-swab:
    reasonable: Pus cells support the diagnosis.
    report: Many pus cells and mixed anaerobes. No Trichomonas or Candida.
  ultrasound-pelvis:
    reasonable: It looks for an abscess.
    report: Normal uterus and ovaries, with a little free fluid. No abscess. The scan is tender on both sides.
    picture: {freeFluid: true}
  laparoscopy:
    inappropriate: It is kept for those who fail to respond.
    report: Both tubes are red and swollen. Normal appendix.
  ct-abdomen-pelvis:
    inappropriate: It irradiates her ovaries for a clinical diagnosis.
    report: Mild stranding of the pelvic fat and thickened tubes. Normal appendix.
  mri-pelvis:
    inappropriate: It is not needed in mild disease.
    report: Mildly thickened tubes with a little free fluid.
reasonableTests: [syphilis-serology, hepatitis-serology, urine-culture, serum-hcg, blood-cultures, group-and-save, amylase, ultrasound-abdomen, procalcitonin]

diagnosis:
  title: Pelvic inflammatory disease
  code: N73
  synonyms: [PID, salpingitis, acute salpingitis, pelvic infection, upper genital tract infection, salpingo-oophoritis]
  giveaways: [chlamydia]
  for:
    finding.bilateral: Bilateral pain
    finding.discharge: Purulent discharge
    finding.partner: A new partner
    exam.pelvic: Cervical and adnexal tenderness

rivals:
  - title: Ectopic pregnancy
    for: {finding.bleeding: Pain with bleeding}
    against: {test.pregnancy-test: Not pregnant, finding.bilateral: Both sides}
  - title: Acute appendicitis
    for: {finding.fever: Low pain with fever}
    against: {answer.appetite: Eating normally, finding.discharge: Discharge}
  - title: Endometriosis
    for: {finding.dyspareunia: Deep dyspareunia}
    against: {answer.periods: Painless periods, finding.fever: A short feverish illness}

management:
  actions:
    ceftriaxone:
      label: Give intramuscular ceftriaxone today
      weight: 3
      wordings: [ceftriaxone, parenteral ceftriaxone, cephalosporin, gonorrhoea cover, triple antibiotics]
    oral:
      label: Give fourteen days of doxycycline and metronidazole
      weight: 3
      wordings: [doxycycline, metronidazole, ofloxacin, moxifloxacin, triple antibiotics]
    partners:
      label: Test and treat her partners
      weight: 3
      wordings: [partner notification, contact tracing, treat partner, sexual health clinic, GUM]
    abstain:
      label: No sex until both are treated, and condoms afterwards
      weight: 2
      wordings: [abstain, avoid sex, avoid intercourse, condoms, safe sex]
    screen:
      label: Offer HIV and syphilis tests
      weight: 1
      wordings: [HIV, syphilis, full STI screen, blood-borne virus]
    analgesia:
      label: Give pain relief
      weight: 1
      wordings: [analgesia, ibuprofen, paracetamol, pain relief]
    review:
      label: Review at 72 hours
      weight: 1
      wordings: [72 hours, three days, follow up, safety net]
  harmful:
    coil:
      label: Inserting a coil now
      penalty: 2
      why: It would carry infection further up.
      wordings: [insert coil, insert IUD, fit a coil]
  modelPlan: Treat today with ceftriaxone 1 g IM, then doxycycline and metronidazole for fourteen days. Ibuprofen for pain. Offer HIV and syphilis tests. Confidential partner notification through the sexual health clinic. Abstain until both have finished treatment, then use condoms. Explain that prompt treatment protects fertility. Review at 72 hours, and admit if she is worse.

hints:
  thinking:
    - needs: []
      leadsTo: finding.bilateral
      text: Most pelvic emergencies pick a side. Find out whether this has.
    - needs: [finding.bilateral]
      leadsTo: finding.discharge
      text: A slow, symmetrical ache suggests something spreading up the midline. Ask about where it would have started.
    - needs: [finding.discharge]
      leadsTo: finding.partner
      text: There is one part of the history that she is waiting for you to ask. Make it easy for her.
  historyDone: It began at the cervix some weeks after a change in her life, and has moved upwards since her period.
  examinationDone: Pus at the cervix and tenderness on either side are enough to act on today.
  investigationsDone: She is not pregnant, and one organism is found. Others usually travel with it, so think about how broadly to treat.

teaching: Recent bilateral pelvic pain with cervical or adnexal tenderness in a sexually active woman is pelvic inflammatory disease, once pregnancy is excluded. Treat at once without waiting for swabs, since delay raises the risks of infertility, ectopic pregnancy and chronic pain. Admit for high fever, peritonism or an abscess, and always treat partners.
