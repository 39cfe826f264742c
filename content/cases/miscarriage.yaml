format: 1
id: freya-mensah
title: Pregnant and bleeding
specialty: Obstetrics and gynaecology
difficulty: 1
presentation: bleeding-in-pregnancy
hintPool: 3

patient: {name: Freya Mensah, age: 31, sex: female, pregnant: true, manner: anxious}
setting: Gynaecology assessment unit, 10:50
briefing: She rang the unit about bleeding in pregnancy and was asked to come in. Her partner is parking the car. She has been crying, and still has her coat on.
vitals: {heartRate: 86, bloodPressure: 118/72, respiratoryRate: 16, oxygenSaturation: 99, temperature: 36.8}

topics:
  shoulder-tip:
    name: Shoulder-tip pain
    examples: [Any shoulder tip pain?, Do you have pain in your shoulder?, Does the tip of your shoulder hurt?]
  passed:
    name: Clots or tissue passed
    examples: [Have you passed any clots or tissue?, Have you passed any clots?, Has anything solid come away?, Have you passed any products?, What colour is the blood?, Is the blood bright red or dark?]
  pads:
    name: Pads used
    examples: [How many pads have you used?, How often are you changing your pad?, Are you soaking through pads?, How heavy is the bleeding?, How much blood have you lost?]
  blood-group:
    name: Blood group
    examples: [Do you know your blood group?, Are you rhesus negative?, What is your blood type?]

symptoms:
  vaginal-bleeding:
    answer: Yes, I'm bleeding, and I know I shouldn't be. | I'm still bleeding now.
    onset: It started three days ago, as a bit of brown spotting. | Three days ago.
    onset-speed: Slowly at first, then it turned red last night. | It built up.
    trigger: Nothing. I carried some shopping the day before. Could that have done it? | Nothing that I know of.
    character: It's red, with clots. This morning I passed a greyish piece of tissue, about the size of a walnut. | Red with clots, and one piece of tissue.
    severity: It's heavier than a period. I was changing a pad every two hours, though I'm not flooding. | Heavier than a period, a pad every two hours.
    timing: It's been constant since last night. | It hasn't stopped.
    progression: It got heavier than a period overnight. It's eased a little in the last two hours. | Heavier than a period, but slowing a bit now.
    aggravating: More comes when I stand up. | Standing.
    relieving: I've tried lying still, but it doesn't stop it. | Nothing stops it.
    treatments-tried: I've just rested and used pads. I was scared to take anything. | Only rest.
    previous-episodes: No, I'd had no bleeding at all until this. | It's the first time.
  abdominal-pain:
    answer: I've got cramps low down in the middle, like bad period pains. | Cramps, low down.
    onset: Last night, two days after the spotting began. | Since last night.
    site: Low in the middle. It isn't on one side. | Right in the centre.
    radiation: A bit into my lower back. Not my shoulders. | Only to my back.
    character: Cramping, in waves. | Like period pain.
    severity: It was seven at about six this morning. It's three now. | About three now.
    timing: It comes and goes every few minutes. | In waves.
    progression: It's eased since this morning. | A bit better.
  back-pain:
    answer: My lower back aches, like it does with a period. | A dull ache.
    onset: Since last night. | Overnight.
  breast:
    answer: My breasts were really sore, and then that just stopped. I had a bad feeling about it. | The soreness just stopped.
    onset: About a week ago. | Last week.
  fatigue:
    answer: I'm tired, but I've been up all night. | Just tired from last night.
    onset: Today, mostly. | Since last night.

answers:
  complaint: I'm pregnant and I've started bleeding. Please tell me the baby's all right. | I'm bleeding, and I'm pregnant.
  tell-more: I keep going to the toilet to check, and hoping it'll have stopped. We'd only just told our parents. | I'm sorry. I'm just so frightened.
  ideas: I think I might be losing it. But some people bleed and it's fine, don't they? | I'm afraid I'm losing the baby.
  concerns: That it's my fault. I had some wine before I knew, and I kept going to the gym. | That I did something to cause it.
  expectations: I need a scan. I just need to know. | To have a scan and be told the truth.
  impact: I can't think about anything else. I've not gone to work. | Everything's stopped.
  pregnancy: I'm ten weeks pregnant. It was planned. We paid for an early scan at seven weeks, and it was in the womb with a heartbeat. | Ten weeks, and we saw a heartbeat at seven.
  last-period: My last period began ten weeks ago. I'm sure of the date. | Ten weeks ago.
  periods: My periods were regular, every twenty-eight days. | Always regular.
  previous-care: I had a private scan three weeks ago, which showed it in the womb with a heartbeat. I've not had my booking bloods yet. | One early scan, with a heartbeat.
  obstetric-history: This is my first pregnancy. I've never lost one or had an ectopic. | It's my first pregnancy.
  contraception: I came off the pill a year ago. I've never had a coil. | None, we were trying.
  fetal-movements: It's too early to feel anything, isn't it? | I've not felt movements yet.
  nausea-vomiting: I had awful morning sickness, and then a week ago it just stopped. | The sickness just stopped last week.
  dizziness: No, I've not felt dizzy or faint. | I've not felt dizzy.
  fainting: No, I haven't fainted, and I've not felt dizzy. | No faints.
  joint-pain: No, no pain in my shoulders or any other joints. | No shoulder pain.
  fever: No, I've not had a temperature. | I've not had a temperature.
  genital-symptoms: There's no smelly discharge, only the blood. | No smelly discharge.
  urinary: Weeing's normal, and doesn't sting. | No problems.
  bowel-habit: My bowels are normal, and it doesn't hurt to go. | No change.
  bruising: No, I don't bleed or bruise easily. | No bleeding problems.
  injury: No, I've not fallen or been knocked. | No injuries.
  sleep: I didn't sleep at all last night. | Not last night.
  mood: I was so happy until this. Now I can't stop crying. | I'm very upset.
  anxiety: I'm terrified now, but I'm not usually an anxious person. | Only about this.
  safety-at-home: I'm completely safe at home. Kwame's lovely. | Yes, I'm safe.
  medical-history: I've no medical problems. I don't know my blood group. | I'm healthy.
  clot-history: I've never had a thrombosis. | None.
  surgery: I've had no operations. | None.
  sti-history: I've never had an STI or a pelvic infection. My smear last year was normal. | No infections.
  sexual-history: There's only my partner. We haven't had sex for two weeks. | Just Kwame.
  medication: I only take folic acid and vitamin D. | Just the pregnancy vitamins.
  supplements: I've taken folic acid and vitamin D since before I conceived. | Folic acid and vitamin D.
  allergies: I've no allergies. | None.
  family-history: Nothing runs in the family. Mum lost a baby early on, before she had me. | Nothing, really.
  smoking: I've never smoked. | I don't smoke.
  alcohol: I had two glasses of wine before I knew, and nothing since. | None since the test.
  recreational-drugs: No, I've never taken drugs. | Never.
  caffeine: I've switched to decaf. | No caffeine.
  diet: I've been so careful. No soft cheese or anything. | I eat healthily.
  recent-food: I had half a slice of toast at seven. | Just toast, at seven.
  exercise: I've been doing gentle classes at the gym. | Light exercise.
  occupation: I'm a librarian. | I work in a library.
  living-situation: I live with my partner, Kwame, ten minutes from here. | With Kwame.
  support: Kwame's with me, and my sister's nearby. | I've good support.
  travel: I've not been abroad. | No travel.
  immunisation: I've had all my jabs, including MMR. | Up to date.
  driving: I drive, but Kwame brought me. | Yes, not today.
  shoulder-tip: No, I've no pain in either shoulder. Why, what would that mean? | My shoulders don't hurt at all.
  passed: The blood's red. I've passed clots, and this morning a greyish piece of tissue, about the size of a walnut. | Clots, and one piece of tissue.
  pads: I was changing a pad every two hours. It's heavier than a period, but I'm not flooding. | A pad every two hours.
  blood-group: I don't know my blood group. I've not had my booking bloods yet. | I've never been told my group.

findings:
  gestation:
    label: Ten weeks pregnant
    weight: 2
    topics: [pregnancy, last-period]
    tells: [ten weeks]
    why: Gestation decides the differential, and most losses occur in the first trimester.
    question: How many weeks pregnant are you?
    nudge: Date the pregnancy first.
    direction: Early and late bleeding have entirely different causes.
  located:
    label: An earlier scan showed a live pregnancy in the uterus
    weight: 2
    topics: [pregnancy, previous-care]
    tells: [heartbeat]
    why: It makes an ectopic very unlikely, and lets today's scan be read with certainty.
    question: Have you had any scans so far?
    nudge: Ask what checks she has had in this pregnancy.
    direction: Knowing where the pregnancy lies removes the most dangerous possibility.
  heavy:
    label: Bleeding heavier than a period
    weight: 2
    topics: [vaginal-bleeding.severity, vaginal-bleeding.progression, pads]
    tells: [heavier than a period]
    why: Heavy bleeding makes a continuing pregnancy less likely, and pad counts guide safety.
    question: How severe is the bleeding?
    nudge: Put a measure on how much she is losing.
    direction: The amount bears on both the outlook and her safety.
  tissue:
    label: Passed clots and tissue
    weight: 3
    topics: [vaginal-bleeding.character, passed]
    tells: [tissue]
    why: Passing tissue suggests that the pregnancy is being expelled.
    question: What does the bleeding look like?
    nudge: Ask gently what the loss has looked like.
    direction: What has been passed tells you how far things have gone.
  cramps:
    label: Central, cramping pain
    weight: 2
    topics: [abdominal-pain]
    tells: [cramps]
    why: Midline cramps after bleeding are uterine. Ectopic pain is usually one-sided and comes first.
    question: Have you had any tummy pain?
    nudge: Ask whether there is pain with it.
    direction: Pain from the womb and pain from a tube feel different.
  faded:
    label: Pregnancy symptoms faded a week ago
    weight: 1
    topics: [nausea-vomiting, breast]
    tells: [just stopped]
    why: It can reflect falling hCG, whereas a molar pregnancy makes sickness worse.
    question: Have you been feeling sick?
    nudge: Ask about the ordinary symptoms of early pregnancy, such as sickness.
    direction: They loosely follow her hormone levels.
  not-faint:
    label: No faintness
    weight: 1
    topics: [dizziness, fainting]
    tells: [not felt dizzy]
    why: Faintness would suggest major or hidden blood loss.
    question: Have you felt dizzy or faint?
    nudge: Check for symptoms of significant blood loss.
    direction: Young women keep a normal blood pressure until late.
  not-infected:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [not had a temperature]
    why: Infection would rule out waiting, and call for antibiotics and evacuation.
    question: Have you had a fever?
    nudge: Screen for infection by asking about her temperature.
    direction: It decides which options are safe to offer.

examination:
  abdominal:
    finding: Soft, with mild central suprapubic tenderness. No guarding, rebound or iliac fossa tenderness.
    required: Peritonism or one-sided tenderness would suggest an ectopic.
    nudge: Feel her abdomen for tenderness on either side.
  pelvic:
    finding: With consent and a chaperone. A moderate amount of blood and small clots in the vagina. The cervical os is open, with nothing lodged in it. Uterus of eight-week size. No cervical excitation or adnexal tenderness.
    required: The os shows the stage, and tissue lodged in it can cause shock.
    nudge: With her consent, look at the cervix.
  obstetric:
    finding: The uterus cannot be felt above the pubis. It is too early to listen for a fetal heart.
  general:
    finding: Tearful, but warm and well perfused. No pallor.

values: {haemoglobin: 121, hcg: 4200}

tests:
  ultrasound-pelvis:
    essential: A transvaginal scan shows the site and viability of the pregnancy, and what remains.
    alternatives: [ultrasound-obstetric]
    nudge: Look inside the uterus and to either side of it, without radiation.
    report: No sac or embryo is seen. The cavity holds 24 mm of mixed, vascular tissue. Normal ovaries, with no adnexal mass or free fluid.
    picture: {uterus: retained-tissue}
  fbc:
    essential: Anaemia would affect which options are safe.
    nudge: Check what the bleeding has done to her blood count.
  group-and-save:
    reasonable: It gives her RhD group and prepares for heavier bleeding.
  ultrasound-obstetric:
    reasonable: It answers the same question, though the transvaginal route is clearer.
    report: No sac or fetal heartbeat. Mixed tissue, 24 mm thick, remains in the cavity.
  ctg:
    inappropriate: It has no place in the first trimester.
    report: No trace can be obtained at this gestation.
  antiphospholipid:
    inappropriate: A single early loss does not call for investigation.
  ct-abdomen-pelvis:
    inappropriate: Ultrasound answers the question without radiation.
    report: A bulky uterus with mixed material in the cavity. No free fluid.
  urinalysis:
    reasonable: It screens for infection.
    report: Blood ++, in a sample taken while she is bleeding. Protein, leucocytes and nitrites negative.
reasonableTests: [serum-hcg, crossmatch, high-vaginal-swab, sti-screen, urine-culture]

diagnosis:
  title: Miscarriage
  code: O03
  synonyms: [incomplete miscarriage, inevitable miscarriage, spontaneous miscarriage, spontaneous abortion, incomplete abortion, early pregnancy loss, first trimester miscarriage, retained products of conception]
  giveaways: [miscarry, miscarrying, miscarried]
  for:
    finding.tissue: Passed tissue
    finding.cramps: Midline cramps
    exam.pelvic: Open os
    test.ultrasound-pelvis: The earlier pregnancy has gone and tissue remains

rivals:
  - title: Ectopic pregnancy
    for: {finding.gestation: Pain and bleeding in the first trimester}
    against: {finding.located: Earlier intrauterine scan, exam.pelvic: No adnexal tenderness}
  - title: Molar pregnancy
    for: {finding.heavy: Heavy early bleeding}
    against: {finding.faded: Fading sickness, test.serum-hcg: Low hCG}
  - title: Cervical ectropion
    for: {briefing: Bleeding in pregnancy}
    against: {finding.cramps: Cramping pain, exam.pelvic: Blood through an open os}

management:
  actions:
    options:
      label: Offer expectant, medical or surgical management
      weight: 3
      wordings: [expectant management, misoprostol, medical management, surgical management, vacuum aspiration, MVA, ERPC, conservative management]
    support:
      label: Break the news kindly, and say that it is not her fault
      weight: 3
      wordings: [not her fault, emotional support, counselling, bereavement, break bad news, Miscarriage Association, psychological support]
    retest:
      label: Repeat a pregnancy test in three weeks
      weight: 2
      wordings: [pregnancy test, repeat hCG, repeat scan, urine hCG]
    analgesia:
      label: Offer pain relief
      weight: 1
      wordings: [analgesia, paracetamol, ibuprofen, codeine, pain relief]
    safety-net:
      label: Say when to come back urgently
      weight: 1
      wordings: [safety net, return if, 24-hour contact, red flag advice]
    rhesus:
      label: Check her RhD group, and give anti-D if current policy advises it
      weight: 1
      wordings: [anti-D, rhesus status, RhD, blood group]
  harmful:
    methotrexate:
      label: Treating it as an ectopic
      penalty: 2
      why: The pregnancy was in the uterus, so she would be harmed for nothing.
      wordings: [methotrexate, salpingectomy]
  modelPlan: Tell her and her partner in private, make clear that it is not her fault, and offer written information and emotional support. Offer expectant management for one to two weeks, or misoprostol or vacuum aspiration if she prefers. Give analgesia. She is RhD positive, so she needs no anti-D. Were she negative, it would be by local policy. Give a 24-hour contact number, and ask her to return if she floods pads, faints or is feverish. Repeat a pregnancy test in three weeks.

hints:
  thinking:
    - needs: []
      leadsTo: finding.gestation
      text: Three questions frame any bleed in pregnancy. How far on is she, where is the pregnancy, and is she stable?
    - needs: [finding.gestation]
      leadsTo: finding.tissue
      text: This early, the causes lie in the womb, the tube or the cervix. What she has passed helps to choose.
    - needs: [finding.cramps]
      leadsTo: exam.pelvic
      text: The womb is contracting. Whether the cervix has opened tells you whether the pregnancy can continue.
  historyDone: Her symptoms faded, then came spotting, cramps and solid material. You already know where the pregnancy was.
  examinationDone: The cervix is open and the uterus is small for her dates, with nothing to either side.
  investigationsDone: Note what the cavity holds, what it lacks and that both sides are clear. Then plan how you will tell her.

teaching: With bleeding in early pregnancy, check stability and exclude an ectopic first. Cramps, passed tissue, an open os and tissue remaining on the scan make this an incomplete miscarriage. If she is stable and not infected, expectant, medical and surgical management are all safe, and the choice is hers. Most early losses are chromosomal. Say plainly that nothing she did caused it, and arrange a pregnancy test in three weeks.
