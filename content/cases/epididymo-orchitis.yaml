format: 1
id: lewis-antonov
title: A painful testicle
specialty: Renal and urology
difficulty: 2
presentation: scrotal-pain
hintPool: 4
patient: {name: Lewis Antonov, age: 33, sex: male, manner: calm}
setting: Urgent treatment centre, 14:20
briefing: He has left work early to be seen. He walks in carefully and lowers himself on to the edge of the chair.
vitals: {heartRate: 88, bloodPressure: 126/78, respiratoryRate: 15, oxygenSaturation: 99, temperature: 37.9}
symptoms:
  testicular:
    answer: Yes, one testicle is painful and it's swollen up. | I've a sore, swollen testicle.
    onset: It started four days ago. | This is the fourth day.
    onset-speed: Gradually. It was a slight ache at first and built up over a couple of days. | It came on gradually.
    trigger: Nothing in particular. I noticed it sitting at my desk. | I can't link it to anything I was doing.
    site: The right one. It began at the back of it, and now it's the whole thing. | On the right, mostly behind.
    radiation: It drags up into the right groin a little. | Slightly into the groin.
    character: A heavy, throbbing ache. | Heavy and throbbing.
    severity: About six out of ten when I'm walking. | Six, I'd say.
    timing: It's there constantly. | All the time.
    progression: It's gradually got worse, and bigger each day. | Gradually worse.
    aggravating: Walking, or standing for long. | Being on my feet.
    relieving: It eases if I support it, so I've been wearing tight pants. | Supporting it helps.
    positional: It's easier lying down with a towel to support it. | Better lying, with some support.
    treatments-tried: Paracetamol takes the edge off. | Only paracetamol.
    previous-episodes: No, I've never had anything like it. | It's the first time.
  dysuria:
    answer: Yes, it stings when I pee, mainly at the start. | Peeing stings.
    onset: About ten days ago, so before the swelling. | Ten days or so.
    severity: It's fairly mild. | Only mild.
    timing: Most times that I go. | Nearly every time.
  urinary:
    answer: It stings when I pass urine. The flow is normal. | It stings a bit, that's all.
    onset: For about ten days. | A week and a half.
  genital-symptoms:
    answer: There's been a little cloudy discharge from the tip of my penis. No sores. | A bit of cloudy discharge.
    onset: About ten days ago. | A week and a half ago.
    character: Thin and whitish. It marks my underwear. | Thin and milky.
    timing: Mostly first thing in the morning. | In the mornings.
  fever:
    answer: I've felt feverish, and it was 38 last night. No shaking. | A bit feverish.
    onset: Since the day before yesterday. | Two days.
  local-swelling:
    answer: The right side of my scrotum is red, warm and swollen. | It's red and swollen on the right.
    onset: The last two days. | A couple of days.
  lumps:
    answer: There's a tender swelling at the back of the right testicle. No glands that I can feel. | Just the swelling behind the testicle.
    onset: Three days. There was nothing there before. | Only this week.
  fatigue:
    answer: I feel a bit run down with it. | Slightly tired.
    onset: A couple of days. | Two days or so.
answers:
  complaint: I've got a painful testicle, and I thought I'd better have it looked at. | One of my testicles is sore.
  tell-more: It's uncomfortable enough that I couldn't stay at work. | I'd hoped it would settle, but it hasn't.
  ideas: I wondered whether I'd strained something. | A strain, possibly.
  concerns: Cancer, to be honest. And whether it could affect having children. | That it might be a tumour.
  expectations: An examination and a straight answer. | To know what it is.
  impact: I can't cycle, and sitting at a desk is awkward. | It's keeping me off the bike.
  nausea-vomiting: No, I've not felt sick at all. | I haven't felt sick or vomited.
  abdominal-pain: No tummy pain, just that drag in the groin. | My stomach's fine.
  flank-pain: Nothing hurts in my sides. | Nothing round the kidneys.
  urinary-frequency: I'm not going any more often. | No more than usual.
  haematuria: I've seen no blood in my urine. | No blood.
  urine-appearance: My urine looks normal. | It's a normal colour.
  facial-swelling: No, my face and jaw haven't swollen. | No swelling of the cheeks.
  injury: I've had no injury there. | No knocks.
  joint-pain: My joints are fine. | No joint pain.
  red-eye: My eyes have been fine. | No redness.
  weight-change: My weight's steady. | No weight loss.
  sexual-function: I've not felt like sex this week, but normally everything works. | No problems normally.
  sexual-history: I've had a new partner, a woman, for five weeks, and we've not used condoms. There was one other woman in the summer. I've never had sex with men. | A new partner for five weeks, without condoms. Only women.
  contraception: My new partner is on the pill, so we've not used condoms. | She takes the pill. We don't use condoms.
  sti-history: I've never had an STI that I know of, but my last test was five years ago. | None known. I've not been tested for years.
  sick-contacts: Nobody I know is ill, and I've not been near mumps. | No one's been unwell.
  medical-history: I've no medical conditions, and I've never had a urine infection. | I'm normally fit.
  surgery: I've had no operations, catheters or anything like that. | No procedures at all.
  medication: I take no regular medicines. | Nothing regular.
  supplements: Just paracetamol this week. | Only paracetamol.
  allergies: No allergies. I've had penicillin without trouble. | None.
  immunisation: I had both MMR jabs as a child. | Fully vaccinated, MMR included.
  family-history: Nothing runs in the family. | My parents are both well.
  smoking: I've never smoked. | Non-smoker.
  alcohol: I drink about six pints a week. | Six pints or so, at weekends.
  recreational-drugs: I don't use drugs. | None.
  diet: I eat fairly healthily. | An ordinary diet.
  exercise: I normally cycle to work. | Cycling, mostly.
  occupation: I'm a quantity surveyor. | I work in construction, at a desk.
  living-situation: I live on my own, in a flat. | By myself.
  support: I've good friends nearby. | I can call on friends.
  travel: I've not been abroad this year. | No travel.
  driving: I drive, but not often. | Yes, occasionally.
  sleep: I'm sleeping less well, as it hurts when I turn over. | A bit broken, this week.
findings:
  gradual:
    label: Built up over days
    weight: 3
    topics: [testicular.onset-speed, testicular.progression]
    tells: [gradually]
    why: A slow build suggests infection. Torsion is at its worst within minutes.
    question: Did the pain come on suddenly or gradually?
    nudge: Establish how fast this developed.
    direction: The tempo separates the surgical emergency from the rest.
  dysuria:
    label: Stinging on passing urine
    weight: 2
    topics: [dysuria, urinary]
    tells: [stings]
    why: Urethritis came first, and the infection then travelled along the vas.
    question: Does it hurt when you pass urine?
    nudge: Ask how passing water has been.
    direction: The testis is connected to the urinary tract.
  discharge:
    label: Urethral discharge
    weight: 3
    topics: [genital-symptoms]
    tells: [discharge]
    why: Discharge points to chlamydia or gonorrhoea rather than a gut organism.
    question: Have you had any discharge from your penis?
    nudge: Ask about other genital symptoms.
    direction: He may not connect a minor symptom with this one.
  partner:
    label: New partner, without condoms
    weight: 3
    topics: [sexual-history, contraception]
    tells: [condoms]
    why: The sexual history chooses the antibiotic, and identifies someone else who needs treatment.
    question: Can I ask about your recent sexual partners?
    nudge: This complaint calls for a sexual history.
    direction: It changes both the likely cause and the prescription.
  fever:
    label: Feverish for two days
    weight: 1
    topics: [fever]
    tells: [feverish]
    why: Fever favours infection over torsion or tumour.
    question: Have you had a fever?
    nudge: Ask about his temperature at home.
    direction: Systemic symptoms help to classify a swelling.
  elevation:
    label: Eased by supporting the scrotum
    weight: 1
    topics: [testicular.relieving, testicular.positional]
    tells: [support]
    why: Relief on elevation fits inflammation, though it cannot exclude torsion.
    question: Does anything make the pain better?
    nudge: Find out what gives him relief.
    direction: What he has found for himself can mirror a bedside sign.
  no-vomiting:
    label: No nausea or vomiting
    weight: 1
    topics: [nausea-vomiting]
    tells: [felt sick]
    why: Vomiting is common in torsion and unusual in infection.
    question: Have you had any nausea or vomiting?
    nudge: Check whether his stomach has been upset.
    direction: A reflex symptom would raise the chance of the emergency.
  mmr:
    label: Vaccinated against mumps
    weight: 1
    topics: [immunisation]
    tells: [MMR]
    why: With no parotid swelling, this makes mumps unlikely.
    question: Have you had all your vaccinations?
    nudge: Check his childhood jabs.
    direction: One preventable virus can settle in this organ.
examination:
  general: {finding: Slightly flushed but not unwell. No parotid swelling.}
  genital:
    finding: With a chaperone. The right hemiscrotum is red and warm. The epididymis is thickened and very tender, and the testis mildly swollen, with a normal vertical lie. Both cremasteric reflexes are present. Elevation eases the pain. A bead of cloudy fluid at the meatus. No necrosis or crepitus.
    required: It locates the tenderness and checks for the signs of torsion.
    nudge: With a chaperone, examine the scrotum, noting lie and reflexes.
  abdominal:
    finding: Soft and not tender. No hernia, loin tenderness or palpable bladder.
    required: A hernia or kidney problem can present in the scrotum.
    nudge: Include the abdomen and the hernial orifices.
  gait: {finding: Walks gingerly with a wide stance. Coordination normal.}
values: {white-cells: 12.8, crp: 54}
tests:
  sti-screen:
    essential: It identifies the organism and guides partner treatment.
    nudge: A first-void urine can be tested for the likeliest organisms at his age.
    report: Chlamydia trachomatis detected in first-void urine. Neisseria gonorrhoeae not detected.
  urinalysis:
    essential: Leucocytes support infection, and nitrites would suggest a gut organism.
    alternatives: [urine-culture]
    nudge: Dip his urine.
    report: Leucocytes ++. Nitrites, blood, protein and glucose negative.
  urine-culture: {reasonable: It looks for a urinary pathogen., report: White cells are increased. No growth on routine culture.}
  ultrasound-scrotum:
    reasonable: It helps if an abscess or tumour is in question.
    report: The right epididymis is enlarged, with increased flow in it and in the testis. Small hydrocele. No abscess or mass.
    picture: {increasedFlow: right}
  ct-kub: {inappropriate: He has no loin pain or haematuria.}
  psa: {inappropriate: It has no place at 33 and infection makes it unreliable.}
reasonableTests: [syphilis-serology, hepatitis-serology, blood-cultures, bladder-scan, afp, serum-hcg, ldh]
diagnosis:
  title: Epididymo-orchitis
  code: N45
  synonyms: [epididymitis, acute epididymitis, chlamydial epididymitis, orchitis, orchiepididymitis]
  giveaways: [chlamydia]
  for:
    finding.gradual: Gradual onset
    finding.discharge: Urethral discharge
    finding.partner: New partner
    exam.genital: Tender epididymis with a normal lie
rivals:
  - title: Testicular torsion
    for: {briefing: A painful testis}
    against: {finding.gradual: Built over days, finding.no-vomiting: No vomiting, exam.genital: Normal lie and reflex}
  - title: Testicular cancer
    for: {answer.lumps: A swelling at 33}
    against: {finding.fever: Fever, exam.genital: Tender and behind the testis}
  - title: Inguinal hernia
    for: {answer.testicular.radiation: Dragging in the groin}
    against: {exam.abdominal: No hernia, finding.dysuria: Urethral symptoms}
management:
  actions:
    ceftriaxone: {label: Give ceftriaxone 1 g intramuscularly, weight: 2, wordings: [ceftriaxone, parenteral ceftriaxone, cephalosporin, cover gonorrhoea, Rocephin]}
    doxycycline: {label: Give doxycycline for 10 to 14 days, weight: 3, wordings: [doxycycline, doxy, ofloxacin, tetracycline]}
    partners: {label: Notify and treat partners, weight: 3, wordings: [partner notification, contact tracing, treat partner, notify partners, inform partner]}
    clinic: {label: Refer to sexual health for a full screen, weight: 2, wordings: [sexual health clinic, GUM, STI screen, HIV test]}
    abstain: {label: Advise no sex until both are treated, weight: 1, wordings: [abstain from sex, avoid sex, sexual abstinence, avoid intercourse]}
    comfort: {label: Advise pain relief and scrotal support, weight: 1, wordings: [analgesia, scrotal support, ibuprofen, paracetamol, supportive underwear]}
    review: {label: Review in three days if no better and again at two weeks, weight: 1, wordings: [follow up, safety net, return if worse, review in 2 weeks]}
  harmful:
    wrong-antibiotic: {label: Treating it as simple cystitis, penalty: 2, why: These drugs do not treat chlamydia and nitrofurantoin does not reach the epididymis., wordings: [nitrofurantoin, trimethoprim]}
  modelPlan: Ceftriaxone 1 g IM now and doxycycline 100 mg twice daily for 14 days. Analgesia, rest and scrotal support. Refer to the sexual health clinic for a full screen and partner notification. Avoid sex until both have finished treatment. Return if worse or no better in three days, and follow up at two weeks, with a scan if any swelling persists.
hints:
  thinking:
    - {needs: [], leadsTo: finding.gradual, text: Your first job is to decide whether this testis has lost its blood supply. Start with the speed of onset.}
    - {needs: [finding.gradual], leadsTo: finding.dysuria, text: "Days of build-up suggest inflammation. Follow the plumbing backwards, and ask about his urine."}
    - {needs: [finding.dysuria], leadsTo: finding.partner, text: Simple bladder infections are rare in young men. Think how else the urethra becomes inflamed.}
  historyDone: A new relationship, then urethral symptoms, then a slowly swelling testis. Trace the route.
  examinationDone: The lie and the reflex reassure you. Name the structure at the back that is most tender.
  investigationsDone: White cells without nitrites fit the organism found. Decide where it has reached.
teaching: Gradual scrotal pain with urethral symptoms suggests epididymo-orchitis, but exclude torsion first. In younger men, or with a new partner or discharge, treat for chlamydia and gonorrhoea without waiting for results. In older men, or after instrumentation, think of gut organisms. Partners need treatment too, and a swelling that persists needs an ultrasound.
