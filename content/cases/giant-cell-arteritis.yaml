format: 1
id: audrey-salim
title: My head has been hurting
specialty: Care of the elderly
difficulty: 2
presentation: headache
hintPool: 4

patient: {name: Audrey Salim, age: 74, sex: female, manner: stoical}
setting: Same-day emergency care unit, 11:05
briefing: Sent in after a telephone call to her surgery about a headache. She came on the bus and apologises for taking up a chair.
vitals: {heartRate: 82, bloodPressure: 142/80, respiratoryRate: 16, oxygenSaturation: 97, temperature: 37.6}

symptoms:
  headache:
    answer: I do have a headache, which isn't like me. | Yes, my head aches.
    onset: It's been three weeks now. | About three weeks.
    onset-speed: It came on over a few days. | Gradually, dear.
    trigger: Nothing that I can think of. I'd not had a bump. | It just arrived.
    site: Here, at my right temple. | The right temple.
    radiation: It goes up over the top of my head a little. | A little way upwards.
    character: A steady, boring ache. It feels near the surface. | A sore, steady ache.
    severity: Six out of ten, I suppose. One gets on with it. | About a six.
    timing: It's there all the time, and worse at night. | Day and night.
    progression: It's been getting steadily worse. | A bit worse each week.
    aggravating: Brushing my hair, or resting that side on the pillow. | Brushing my hair.
    relieving: Nothing really eases it. | Not much helps.
    positional: Bending or lying flat makes no odds. | Posture doesn't matter.
    meal-related: When I chew, my jaw aches and I have to stop and rest it. | My jaw aches with chewing.
    treatments-tried: Paracetamol four times a day, for what it's worth. | Only paracetamol.
    previous-episodes: Never. I've not been one for headaches in my life. | I've never been one for headaches.
  jaw-scalp:
    answer: My jaw aches when I chew, and stops when I rest. And brushing my hair is so sore I've given it up. | My jaw aches on chewing, and brushing my hair hurts.
    onset: For about ten days. | A week and a half.
    timing: A minute or two into every meal. | At each meal.
    relieving: It goes if I stop chewing. | Resting it.
  facial-pain:
    answer: Not my sinuses, but my jaw aches when I chew. | Only that my jaw aches at meals.
    onset: Ten days or so. | Over a week.
  vision:
    answer: Yesterday my right eye went dark for five minutes, like a blind coming down. It's back to normal now. | The right eye went dark for a few minutes yesterday.
    onset: Yesterday, after lunch. | Yesterday afternoon.
    timing: Just the once, for five minutes. | Only once.
    site: The right eye only. I covered each to check. | Just the right.
  stiffness:
    answer: My shoulders and hips are dreadfully stiff of a morning, for an hour or more. | My shoulders and hips seize up in the mornings.
    onset: A couple of months. I put it down to age. | Two months.
    timing: Every morning, easing by eleven. | Mornings.
  muscle-aches:
    answer: I ache round my shoulders and hips, and they're stiff of a morning. | It's my shoulders and hips.
    onset: About two months. | Since the autumn.
  joint-pain:
    answer: My shoulders and hips ache, and they're stiff of a morning. Nothing's swollen. | Just the shoulders and hips.
    onset: Two months or so. | A couple of months.
  weight-change:
    answer: I've lost half a stone without meaning to. | Half a stone has come off.
    onset: Over two months. | Since the autumn.
  fatigue:
    answer: I've been weary, and not myself. | I tire very easily.
    onset: A month or two. | Some weeks.
  fever:
    answer: I've felt a little warm in the evenings. | Slightly feverish at times.
    onset: These three weeks. | A few weeks.
  appetite:
    answer: I'm not eating as I did. | My appetite's poor.
    onset: A month or so. | Some weeks.

answers:
  complaint: My head's been hurting. I only rang for some stronger tablets. | It's this headache that won't go.
  tell-more: It nags away and I can't seem to shift it. I'm sure you've sicker people to see. | It simply carries on, day after day.
  ideas: I thought it might be neuralgia. | Neuralgia, or my age.
  concerns: I shouldn't like to lose my independence. | Having to rely on people.
  expectations: Some better painkillers would do. | Just something to ease it.
  impact: I've stopped going to choir, and I'm slow with the housework. | I'm doing much less.
  double-vision: No, I haven't seen double. | Nothing double.
  visual-phenomena: No flashes, zigzags or rings round lights. | Nothing of that sort.
  eye-pain: No, the eye itself doesn't hurt. | My eyes aren't painful.
  red-eye: No, my eyes haven't been red. | They look as usual.
  weakness: No, I've had no weakness in my face or limbs. | My strength's all there.
  speech: My speech has been quite normal. | No trouble talking.
  nausea-vomiting: No, I haven't felt sick. | No sickness.
  neck-stiffness: My neck aches a bit first thing, but I can bend it. | It bends perfectly well.
  rash: No, there's no rash or blisters. | My skin's clear.
  mouth: My teeth are fine. The dentist saw them in November. | No tooth trouble.
  injury: No, I've not fallen or knocked my head. | No falls.
  movement: Everything moves, though I'm slow to get my arms up first thing. | I loosen up as the day goes on.
  sleep: I sleep badly just now, with my head. | It keeps me awake.
  medical-history: I've an underactive thyroid, and that's all. | Only my thyroid.
  diabetes: No, I'm not diabetic. | My sugar's always been fine.
  surgery: I had a hysterectomy at fifty, for fibroids. | Just the hysterectomy.
  admissions: Only for my hysterectomy and the babies. | Nothing for over twenty years.
  previous-care: I spoke to the surgery this morning. I've had no tests. | Only that telephone call.
  medication: I take levothyroxine, 75 a day. | Only levothyroxine.
  supplements: Paracetamol, and cod liver oil. | Just those from the chemist, paracetamol and cod liver oil.
  allergies: I'm not allergic to anything. | No allergies.
  family-history: My mother broke her hip at eighty. Nothing else to speak of. | Only Mother's hip.
  smoking: I gave up smoking forty years ago. | Not for forty years.
  alcohol: I have a sherry on Sundays. | One a week.
  recreational-drugs: Certainly no drugs. | Never.
  occupation: I'm a retired librarian. | I worked in the library.
  living-situation: I've lived alone since my husband died. It's a bungalow. | On my own.
  support: I do everything myself. My daughter's ten minutes away. | My daughter would help.
  diet: It's mostly soup and scrambled egg lately. | Soft things, at present.
  travel: I've not been abroad for years. | No travel.
  immunisation: I've had my flu, Covid and shingles jabs. | All that they've offered.
  driving: I have a car, but I came by bus. | I do drive, locally.
  sexual-history: There's been nobody since my husband. | Not for six years.
  obstetric-history: I had two daughters, with no trouble. | Two children.

findings:
  temporal:
    label: Pain at one temple
    weight: 1
    topics: [headache.site]
    tells: [temple]
    why: The pain often lies over the inflamed artery.
    question: Where is the headache?
    nudge: Ask her to point to the pain.
    direction: Think about what lies under the place that hurts.
  new:
    label: Her first ever persistent headache
    weight: 1
    topics: [headache.previous-episodes]
    tells: [one for headaches]
    why: A new headache after fifty is secondary until shown otherwise.
    question: Have you had headaches like this before?
    nudge: Find out whether this is an old problem or a new one.
    direction: Primary headaches seldom begin at her age.
  jaw:
    label: Jaw pain on chewing
    weight: 3
    topics: [jaw-scalp, facial-pain, headache.meal-related]
    tells: [jaw aches]
    why: Claudication of the chewing muscles is the most specific symptom, and predicts visual loss.
    question: Do you get any pain in your jaw when you chew?
    nudge: Ask whether eating causes her any pain in the face.
    direction: A muscle that hurts only when it works is short of blood.
  scalp:
    label: Tender scalp
    weight: 2
    topics: [jaw-scalp, headache.aggravating]
    tells: [brushing my hair]
    why: Scalp tenderness reflects inflamed superficial arteries.
    question: What makes the headache worse?
    nudge: Ask which everyday things make it worse.
    direction: You want to know whether the pain is inside the skull or outside it.
  amaurosis:
    label: Transient loss of sight in one eye
    weight: 3
    topics: [vision]
    tells: [went dark]
    why: Amaurosis fugax warns that permanent blindness may be hours away.
    question: Have you had any problems with your vision?
    nudge: Ask about her eyesight, even if it seems fine today.
    direction: A symptom that has passed can still be the most urgent one.
  girdle:
    label: Morning stiffness of the shoulders and hips
    weight: 2
    topics: [stiffness, muscle-aches, joint-pain]
    tells: [shoulders and hips]
    why: Polymyalgia accompanies up to half of cases.
    question: Have you had any stiffness in your joints?
    nudge: Ask about aches elsewhere in her body.
    direction: What she blames on age may be part of the same illness.
  weight:
    label: Unintended weight loss
    weight: 1
    topics: [weight-change]
    tells: [half a stone]
    why: It shows that this is a systemic illness.
    question: Has your weight changed?
    nudge: Check on her weight.
    direction: A simple headache leaves the rest of the body alone.

examination:
  cranial-nerves:
    finding: Pupils, fields and eye movements normal. Face symmetrical. The right temporal artery is thickened, tender and pulseless, and the scalp over it is tender.
    required: It checks fields and eye movements, and brings your fingers to the temples.
    nudge: Examine her cranial nerves, and feel the sides of her head as you do.
  eyes:
    finding: Acuity 6/9 in each eye with glasses. No afferent defect. Corneas clear. One cotton-wool spot near the right disc, which is not swollen.
    required: Acuity, pupils and discs show whether the optic nerve is already damaged.
    nudge: Measure her acuity and look at the back of each eye.
  general: {finding: "Tired and a little pale. A prominent, tender, cord-like vessel at the right temple."}
  joints: {finding: "Shoulder abduction and hip flexion are stiff and sore on both sides. No synovitis. The jaw joints move freely, with no click."}
  skin: {finding: "The right side of the scalp is tender to light touch. No vesicles, rash or ulcer."}
  pelvic:
    finding: With a chaperone. The vaginal vault is healthy, with no blood or discharge. The uterus and cervix are absent. No mass or tenderness.
  abdominal:
    finding: A low transverse scar. Soft and not tender, with no mass or bruit.

values: {esr: 94, crp: 78, haemoglobin: 108, platelets: 512, alp: 148, albumin: 34, ferritin: 290, fibrinogen: 6.1, iron: 7, tibc: 42, transferrin-saturation: 17}

tests:
  esr:
    essential: A high ESR supports the diagnosis. Take it before steroids, without waiting for the result.
    nudge: Measure how quickly her red cells settle.
  crp:
    essential: It is more sensitive than the ESR and tracks the response.
    nudge: Look for inflammation in her blood.
  fbc:
    essential: High platelets and a normocytic anaemia add weight.
    nudge: A blood count can show a long-running inflammatory process.
  ultrasound-temporal-artery:
    reasonable: It confirms the diagnosis if done within days of starting steroids.
    report: A dark, non-compressible halo surrounds the right temporal artery and its frontal branch.
  temporal-artery-biopsy:
    reasonable: It confirms the diagnosis, and stays positive for a week or two on treatment.
    report: Granulomatous inflammation through the wall, with multinucleated cells and a broken internal elastic lamina.
  dilated-fundoscopy:
    reasonable: It looks for ischaemia of the disc and retina.
    report: One cotton-wool spot beside the right disc. No disc swelling or embolus.
  ultrasound-joint:
    reasonable: It can support polymyalgia.
    report: Subdeltoid bursitis in both shoulders.
  pet-ct:
    inappropriate: It is a specialist test for large-vessel disease and must not hold up treatment.
    report: Increased uptake around both shoulders and hips. The aorta is normal.
  lumbar-puncture:
    inappropriate: Nothing suggests bleeding or infection.
  ultrasound-pelvis:
    inappropriate: She has no pelvic symptom.
    report: The uterus has been removed. No pelvic mass or free fluid.
    picture: none
reasonableTests: [ct-head, carotid-doppler, tonometry, visual-fields, slit-lamp, chest-xray, creatine-kinase, vitamin-d, protein-electrophoresis, rheumatoid-factor, anca, lipids, dexa, mri-head, ct-angiogram-head, echocardiogram, ambulatory-ecg, anti-ccp, ana, ferritin, iron-studies, b12-folate]

diagnosis:
  title: Giant cell arteritis
  code: M31.6
  synonyms: [GCA, temporal arteritis, cranial arteritis, Horton's disease]
  giveaways: [arteritis, vasculitis, giant cell]
  for:
    finding.jaw: Jaw claudication
    finding.amaurosis: Amaurosis fugax
    exam.cranial-nerves: A tender and pulseless artery
    test.esr: ESR 94

rivals:
  - title: Transient ischaemic attack
    for: {finding.amaurosis: Transient monocular blindness}
    against: {finding.jaw: Jaw claudication, test.crp: Marked inflammation}
  - title: Migraine
    for: {finding.temporal: One-sided pain}
    against: {finding.new: A first headache at 74, finding.weight: Weight loss}
  - title: Acute angle-closure glaucoma
    for: {finding.amaurosis: Headache with visual change}
    against: {exam.eyes: A clear cornea and a reactive pupil}

management:
  actions:
    steroid:
      label: Give high-dose glucocorticoid immediately
      weight: 3
      wordings: [prednisolone, methylprednisolone, high-dose steroids, steroids, glucocorticoid, corticosteroids]
    eyes:
      label: Same-day ophthalmology assessment
      weight: 3
      wordings: [ophthalmology, ophthalmologist, eye casualty, eye clinic, same day eyes]
    rheumatology:
      label: Refer urgently to rheumatology
      weight: 2
      wordings: [rheumatology, rheumatologist, GCA pathway, fast-track clinic]
    confirm:
      label: Confirm with ultrasound or biopsy
      weight: 2
      wordings: [temporal artery biopsy, temporal artery ultrasound, biopsy, temporal doppler, TAB]
    protect:
      label: Protect her bones and stomach
      weight: 1
      wordings: [bisphosphonate, alendronate, bone protection, PPI, omeprazole, vitamin D]
    counsel:
      label: Explain steroid safety and what to do if her sight changes
      weight: 1
      wordings: [steroid card, sick day rules, safety net, return if vision]
  harmful:
    triptan:
      label: Giving a triptan
      penalty: 2
      why: It constricts arteries that are already critically narrow.
      wordings: [triptan, sumatriptan]
  modelPlan: IV methylprednisolone now because of the visual symptom, or prednisolone 60 mg if that would cause any delay. Ophthalmology today and urgent rheumatology. Temporal artery ultrasound within days, with biopsy if unclear. Omeprazole, alendronate and vitamin D. Give a steroid card, monitor glucose, and tell her to come straight back with any visual change.

hints:
  thinking:
    - needs: []
      leadsTo: finding.new
      text: Age changes the odds in headache. Find out first whether she has ever had this kind before.
    - needs: [finding.new]
      leadsTo: finding.jaw
      text: A first headache in later life has a cause. Ask about the structures outside the skull, and what happens at mealtimes.
    - needs: [finding.jaw]
      leadsTo: finding.amaurosis
      text: If one part of her head is short of blood, another may be. Ask about the one that she could least afford to lose.
  historyDone: Her scalp, her chewing muscles and one eye have all complained, and she is generally unwell. Think what supplies all three.
  examinationDone: A vessel should be soft, painless and beating. Her optic nerve is intact for now.
  investigationsDone: Both markers and the platelets are high. This is a systemic process, and it will not wait for more tests.

teaching: In anyone over fifty with a new headache, ask about the scalp, the jaw and the eyes. Jaw claudication and transient visual loss mean that sight is at immediate risk. Take inflammatory markers and give high-dose glucocorticoid straight away. Ultrasound or biopsy follows treatment and never delays it.
