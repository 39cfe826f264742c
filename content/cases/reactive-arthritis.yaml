format: 1
id: connor-esposito
title: My knee has swollen up
specialty: Rheumatology
difficulty: 3
presentation: painful-joint
hintPool: 5

patient: {name: Connor Esposito, age: 26, sex: male, manner: guarded}
setting: Outpatient clinic, 09:40
briefing: Referred urgently with a painful, swollen left knee. He has asked his girlfriend to stay in the waiting room, and gives short answers.
vitals: {heartRate: 78, bloodPressure: 122/74, respiratoryRate: 14, oxygenSaturation: 99, temperature: 37.3}

topics:
  other-joints:
    name: Other joints and heels
    examples: [Are any other joints affected?, Any heel pain?, Is it just the knee?, Any pain in your feet or Achilles tendon?]

symptoms:
  joint-pain:
    answer: The left knee hurts. That's the main thing. | Mainly my left knee.
    onset: Ten days ago. | About ten days.
    onset-speed: Over two or three days. | It built up.
    trigger: Don't know. I hadn't been training. | Nothing I did.
    site: Left knee. And the back of my right heel, and one toe. | The knee, plus my right heel and a toe.
    radiation: It doesn't spread. But my right heel and a toe have started up separately. | No, though my heel and a toe hurt too.
    character: A tight ache. | It aches.
    severity: Five out of ten. | About five.
    timing: Worst in the morning. It takes an hour to loosen up. | Mornings, until I loosen up.
    progression: Not getting better. | The same, or a bit worse.
    aggravating: Sitting still for long. | Resting it, oddly.
    relieving: It does loosen up once I'm moving. | Moving helps it loosen up.
    exertional: Walking helps it loosen up. I can't run. | It'll loosen up with movement.
    treatments-tried: A couple of ibuprofen, now and then. They help. | The odd ibuprofen.
    previous-episodes: No. Never. | First time.
  local-swelling:
    answer: The knee's swollen and warm. One toe's gone like a sausage, and my right heel's puffy. | The knee, a toe and my heel.
    onset: The knee ten days ago. The rest this week. | Over ten days.
  stiffness:
    answer: I'm stiff in the mornings. It takes an hour to loosen up. | An hour to loosen up.
    onset: Since it started. | Ten days.
  red-eye:
    answer: Both eyes were red and gritty last week. It's mostly gone. | They were red and gritty.
    onset: About two weeks ago. | Just before the knee.
    severity: Mild. No pain, and I could see fine. | Not bad.
  dysuria:
    answer: It stung to pee for a while. It still does, slightly. | It stung, yeah.
    onset: About a month ago. | Four weeks.
  genital-symptoms:
    answer: There was some discharge. Clear, in the mornings. I hoped it would go away. | A bit of discharge.
    onset: A month ago. | About four weeks.
    progression: It's less now. | Nearly gone.
  urinary:
    answer: It stung when I peed, a few weeks back. Still does a bit. | It's stung a bit.
    onset: A month ago. | Four weeks.
  rash:
    answer: Some hard brown spots on the soles of my feet. They don't hurt. | Spots on my soles.
    onset: This week. | A few days.
  back-pain:
    answer: A bit of an ache low down, in the left buttock. | Slightly, low on the left.
    onset: A week. | About a week.
  fatigue:
    answer: More tired than usual. | Bit tired.
    onset: A couple of weeks. | Two weeks.

answers:
  complaint: My knee's swollen up. That's all, really. | It's just my knee.
  tell-more: Not much to say. It's swollen and it hurts. | What do you want to know?
  calf-pain: Calves are fine. | No calf pain.
  ideas: Cartilage, probably. From football. | A sports thing, I assume.
  concerns: Does what I say here stay private? From everyone? | Whether this is confidential.
  expectations: Drain it, or whatever. I need to work. | Just sort the knee.
  impact: I can't kneel, so I can't work. | I'm off work.
  sexual-history: This stays here? I slept with a woman on a stag weekend six weeks ago. No condom. And with my girlfriend since. | Someone on a stag weekend, without a condom. And my girlfriend.
  sti-history: I've never been tested. | Never had a check.
  contraception: My girlfriend's on the pill. | She takes the pill.
  testicular: No pain or swelling there. | They're fine.
  movement: I can walk on it. It bends most of the way. | I can walk, with a limp.
  exercise-tolerance: Half a mile or so. | I can get about.
  leg-swelling: Not the calf. Just the knee, and bits of the other foot. | Not the whole leg.
  joint-mechanics: It doesn't lock or give way. | No locking.
  injury: No. I didn't twist it or get tackled. | No injury.
  fever: No fever. No shivers. | I've not been feverish.
  diarrhoea: No diarrhoea. No food poisoning. | My guts have been fine.
  blood-in-stool: No blood. | None.
  eye-pain: My eyes don't hurt. | No pain.
  photophobia: Light's fine. | Doesn't bother me.
  vision: I can see fine. Both eyes were red and gritty last week, though. | No blurring. They were just gritty.
  mouth: One small ulcer. It didn't hurt. | Just one ulcer.
  sore-throat: No sore throat. | No.
  recent-illness: No colds or stomach bugs. It stung to pee, a month back. | Only that it stung to pee.
  stress: Things are on my mind. | A bit.
  medical-history: Nothing. No psoriasis or bowel trouble. | No conditions.
  bowel-habit: Bowels are normal. | No change.
  surgery: No operations. | None.
  previous-care: Just the GP, about the knee. | The GP sent me.
  medication: Nothing prescribed. | No medicines.
  anti-inflammatories: Ibuprofen, some days. It doesn't upset me. | Now and then.
  supplements: Just ibuprofen. | Nothing else.
  allergies: No allergies. | None.
  family-history: My uncle's got a stiff spine. Something with a long name. | An uncle with a fused back.
  smoking: Don't smoke. | No.
  alcohol: Six pints at the weekend. | Weekends only.
  recreational-drugs: No drugs. Never injected anything. | None.
  occupation: Carpet fitter. | I lay floors.
  exercise: Five-a-side. Not for a month. | Football, usually.
  living-situation: I live with my girlfriend. | With her.
  support: She helps. | I'm fine for help.
  travel: Prague, six weeks ago. Just two nights. | A weekend in Prague.
  diet: Normal stuff. | Nothing special.
  immunisation: Had the usual jabs. | The school ones.
  driving: I drive a van. | Yeah.
  other-joints: The back of my right heel hurts too. And one toe's swollen up. | My right heel, and a toe.

findings:
  urethritis:
    label: Recent stinging on passing urine
    weight: 3
    topics: [dysuria, urinary, recent-illness]
    tells: [stung]
    why: The arthritis follows a genital or gut infection by one to four weeks.
    question: Have you had any pain when passing urine?
    nudge: Ask about his waterworks over the past few weeks.
    direction: The cause of a swollen joint may lie in another system, and in the past.
  discharge:
    label: A urethral discharge
    weight: 2
    topics: [genital-symptoms]
    tells: [discharge]
    why: A scanty, clear discharge is typical of chlamydia.
    question: Have you had any discharge from your penis?
    nudge: Reassure him about privacy, then ask about genital symptoms.
    direction: Patients seldom raise this unless they are asked.
  partner:
    label: Unprotected sex with a new partner
    weight: 3
    topics: [sexual-history]
    tells: [stag weekend]
    why: It gives the source, and means that two partners need treatment.
    question: Have you had any new sexual partners?
    nudge: Consider why he came in alone, and take a sexual history.
    direction: It belongs in the assessment of any young adult with a swollen joint.
  eyes:
    label: Recent red, gritty eyes
    weight: 2
    topics: [red-eye, vision]
    tells: [gritty]
    why: Conjunctivitis is often mild and over before the joints begin.
    question: Have your eyes been red?
    nudge: Ask about his eyes.
    direction: Inflamed joints often keep company with other inflamed surfaces.
  enthesitis:
    label: The opposite heel and a toe are also affected
    weight: 2
    topics: [joint-pain.site, joint-pain.radiation, local-swelling, other-joints]
    tells: [heel]
    why: Asymmetrical lower limb disease with enthesitis and dactylitis marks a spondyloarthritis.
    question: Where exactly is the pain?
    nudge: Ask him to list everywhere that hurts.
    direction: The distribution matters more than the worst joint.
  inflammatory:
    label: Stiffness that loosens with movement
    weight: 2
    topics: [stiffness, joint-pain.timing, joint-pain.relieving, joint-pain.exertional]
    tells: [loosen up]
    why: Inflammation eases with use, while a torn cartilage worsens.
    question: Are your joints stiff in the morning?
    nudge: Ask how it is at different times of day.
    direction: It separates an inflamed joint from a damaged one.
  soles:
    label: Spots on the soles
    weight: 1
    topics: [rash]
    tells: [soles]
    why: Keratoderma blennorrhagicum is almost specific.
    question: Have you noticed any rash?
    nudge: Ask about his skin, anywhere at all.
    direction: A rash in an unlikely place can name a joint disease.
  afebrile:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: It makes a septic joint less likely, though only aspiration excludes one.
    question: Have you had a fever?
    nudge: Check for fever.
    direction: The most dangerous cause must be considered first.

examination:
  joints:
    finding: A warm, moderate effusion of the left knee, which flexes to 100 degrees. Ligaments stable. The right Achilles insertion is swollen and tender, and the right second toe is swollen along its length.
    required: It shows arthritis, enthesitis and dactylitis.
    nudge: Examine beyond the knee, with his shoes and socks off.
  skin:
    finding: Firm, brown, scaly papules on both soles. No pustules elsewhere, plaques or nail pitting.
    required: It shows keratoderma and looks for psoriasis.
    nudge: Look over all of his skin.
  eyes:
    finding: Faint redness of both conjunctivae. Acuity 6/6. Pupils round and reactive, with no redness around the cornea.
    required: Uveitis would need same-day care.
    nudge: Check his eyes and acuity.
  genital: {finding: With a chaperone. Scanty clear urethral discharge. Shallow painless ring-shaped patches on the glans. Testes normal.}
  spine: {finding: Mild tenderness over the left sacroiliac joint. Spinal movement is full.}
  ent: {finding: One shallow painless ulcer on the palate. Throat normal.}
  gait: {finding: A mild limp. No ataxia.}

values: {crp: 58, esr: 46, white-cells: 10.6, platelets: 428}

tests:
  joint-aspiration:
    essential: Infection and crystals must be excluded in any acutely swollen knee.
    nudge: Sample the fluid in the knee.
    report: 35 mL of cloudy, yellow fluid. White cells 16,000 per µL. No crystals or organisms, and no growth.
  sti-screen:
    essential: It finds a trigger that needs treating in him and in others.
    nudge: A first-catch urine may find what started this.
    report: Chlamydia trachomatis detected. Gonorrhoea not detected.
  crp:
    essential: It confirms inflammation and gives a baseline.
    alternatives: [esr]
    nudge: Measure the inflammation.
  hla-b27:
    reasonable: It predicts a longer course, but does not make the diagnosis.
    report: Positive.
  urinalysis:
    reasonable: It may show urethral inflammation.
    report: Leucocytes 1+. Blood and nitrites negative.
  urine-culture:
    reasonable: It excludes an ordinary urinary infection.
    report: White cells present. No growth.
  knee-xray:
    reasonable: It is a baseline.
    report: An effusion. The bones and joint space are normal.
    picture: {side: left, swelling: true}
  ultrasound-joint:
    reasonable: It confirms synovitis and enthesitis.
    report: Effusion and synovitis of the left knee. The right Achilles insertion is thickened.
  mri-sacroiliac:
    reasonable: It may be useful if the buttock pain persists.
    report: Mild marrow oedema beside the left sacroiliac joint.
  mri-joint:
    inappropriate: There was no injury or locking to suggest a tear.
    report: Effusion and synovitis. Menisci and ligaments intact.
reasonableTests: [syphilis-serology, hepatitis-serology, urate, rheumatoid-factor, anti-ccp, ana, blood-cultures, stool-culture, slit-lamp, foot-xray, asot, hip-xray, spine-xray, lyme-serology, faecal-calprotectin, throat-swab, procalcitonin]

diagnosis:
  title: Reactive arthritis
  code: M02.3
  synonyms: [sexually acquired reactive arthritis, SARA, Reiter's syndrome, Reiter syndrome, post-chlamydial arthritis, post-infectious arthritis]
  giveaways: [Reiter, spondyloarthritis]
  for:
    finding.urethritis: Urethritis weeks before
    finding.eyes: Conjunctivitis
    exam.joints: Enthesitis and dactylitis
    test.sti-screen: Chlamydia

rivals:
  - title: Gonococcal septic arthritis
    for: {finding.partner: A new partner, finding.discharge: Urethral discharge}
    against: {test.joint-aspiration: Sterile fluid, test.sti-screen: No gonorrhoea}
  - title: Psoriatic arthritis
    for: {finding.enthesitis: Enthesitis and dactylitis}
    against: {exam.skin: No plaques or nail pitting, finding.urethritis: A clear trigger}
  - title: Gout
    for: {exam.joints: A swollen knee and toe}
    against: {test.joint-aspiration: No crystals}

management:
  actions:
    nsaid:
      label: Give a regular, full-dose NSAID
      weight: 3
      wordings: [NSAID, naproxen, ibuprofen, etoricoxib, anti-inflammatory]
    chlamydia:
      label: Treat the chlamydia
      weight: 3
      wordings: [doxycycline, azithromycin, treat chlamydia, treat STI]
    partners:
      label: Arrange partner notification through sexual health
      weight: 3
      wordings: [partner notification, contact tracing, sexual health clinic, GUM, treat partner]
    inject:
      label: Inject the knee once cultures are negative
      weight: 2
      wordings: [steroid injection, intra-articular, joint injection, corticosteroid]
    physio:
      label: Rest briefly, then physiotherapy
      weight: 1
      wordings: [physiotherapy, physio, exercises, insoles]
    follow:
      label: Follow up, with a disease-modifying drug if it persists
      weight: 1
      wordings: [sulfasalazine, DMARD, rheumatology follow up, methotrexate]
    eyes:
      label: Warn about a painful red eye
      weight: 1
      wordings: [uveitis, ophthalmology, eye symptoms, safety net]
  harmful:
    disclose:
      label: Telling his girlfriend without his consent
      penalty: 2
      why: Partner notification is done with him, and confidentially.
      wordings: [breach confidentiality, break confidentiality]
  modelPlan: Regular naproxen with a PPI. Doxycycline for seven days, with no sex until he and his partners are treated. Sexual health clinic for partner notification and HIV and syphilis tests. Intra-articular steroid once cultures are negative. Physiotherapy. Same-day ophthalmology for a painful eye. Review in six weeks, and consider sulfasalazine if it lasts beyond three months.

hints:
  thinking:
    - needs: []
      leadsTo: finding.inflammatory
      text: A young man's swollen knee is not always a sports injury. Decide first whether it is mechanical or inflamed.
    - needs: [finding.inflammatory]
      leadsTo: finding.enthesitis
      text: It is inflamed, so map it. Find out whether the knee is really alone.
    - needs: [finding.enthesitis]
      leadsTo: finding.urethritis
      text: That lopsided pattern in the legs often follows something. Ask about his gut and his waterworks in recent weeks.
  historyDone: Lay it out by date. An encounter, then one inflamed surface, then another, and only then the joints.
  examinationDone: A joint, a tendon's anchor and a whole digit are inflamed, along with skin and eyes. One family of diseases does that.
  investigationsDone: There is an organism, but it is not in the knee. Consider how it could cause trouble from a distance.

teaching: Reactive arthritis is a sterile, asymmetrical arthritis of the legs that follows chlamydia or gut infection by a few weeks. Few patients offer the full triad with urethritis and conjunctivitis, so ask, in private. Aspirate to exclude infection. Give an NSAID, treat the trigger and the partners, and expect most to settle within six months.
