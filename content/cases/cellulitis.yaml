format: 1
id: barry-georgiou
title: My leg is sore
specialty: Primary care
difficulty: 1
presentation: leg-pain
hintPool: 3

patient: {name: Barry Georgiou, age: 59, sex: male, manner: chatty}
setting: GP surgery, 11:10
briefing: A same-day appointment for a sore leg. He comes in wearing one slipper and is already talking as he sits down.
vitals: {heartRate: 88, bloodPressure: 138/82, respiratoryRate: 16, oxygenSaturation: 97, temperature: 37.8}

topics:
  skin-breaks:
    name: Breaks in the skin
    examples: [Any cuts or breaks in the skin?, Do you have athlete's foot?, Any cracks between your toes?, Is there any broken skin?, "Any cuts, grazes or wounds on the leg or foot?"]
  redness:
    name: Redness of the leg
    examples: [Has the leg changed colour?, Is the redness spreading?, Is the leg red?]

symptoms:
  calf-pain:
    answer: It's the right leg, doctor, below the knee. Sore as anything. | My right lower leg hurts.
    onset: Two days ago. Monday, it was, because the bins went out. | Since Monday.
    onset-speed: It came on over the day. | Over a few hours.
    trigger: I'd done nothing to it. I was in the shop as usual. | Just a normal day.
    site: The front of the right shin and round the ankle. The left's right as rain. | The right shin.
    radiation: It's a bit tender up in the groin on that side. | There's a twinge in the groin.
    character: Tight and burning, like sunburn. It's on the surface. | Like bad sunburn.
    severity: Four out of ten. Five if the cat brushes it. | About a four.
    timing: It's there all the time. | Constant.
    progression: It's a bit worse each day, though not by the hour. | Slowly worse.
    aggravating: Standing, and my trousers rubbing. | Anything touching it.
    relieving: Feet up on the pouffe. | Putting it up.
    exertional: Walking doesn't change it much. | It's the same at rest.
    treatments-tried: Paracetamol, and the wife's aloe vera. | Paracetamol helps a bit.
    previous-episodes: No, never had this. | First time.
  rash:
    answer: There's a red patch, hot as a radiator. It began at the ankle and it's crept halfway up my shin. | A hot red patch that's crept up my shin.
    onset: Monday night. | Two days.
    progression: It's gone up a couple of inches since yesterday. | It's spreading.
    character: Shiny and smooth. No blisters or black bits. | Just shiny and red.
  local-swelling:
    answer: The shin's red, hot and puffed up, and it's crept up from the ankle. | Red and hot, and it's crept upwards.
    onset: Two days. | Since Monday.
  leg-swelling:
    answer: The right ankle's puffed up. Hence the slipper. | Only the right one.
    onset: Since yesterday. | A day or so.
  fever:
    answer: I was shivery on Monday night, and I've felt a bit warm since. | A bit shivery and warm.
    onset: Monday, just before the leg. | Two days ago.
  itch:
    answer: Only between my toes. I've athlete's foot, and the skin's split on the right. | Just my athlete's foot, which has split.
    onset: Months. It comes and goes. | Since the summer.
  lumps:
    answer: There's a tender little gland in my right groin. | One sore gland in the groin.
    onset: Yesterday. | Since yesterday.
  fatigue:
    answer: I'm a bit washed out, but up and about. | Slightly under the weather.
    onset: A couple of days. | Since Monday.

answers:
  complaint: It's my leg, doctor. It's that sore, the wife said either I ring you or she would. | I've a sore leg, and I've been sent.
  tell-more: I thought I'd walk it off, like you do, but it's not having it. | It just isn't getting better.
  facial-swelling: No, my face and lips are their usual size today. | Nothing's swollen up top.
  wheeze: No, I'm not wheezy. | My chest's quiet.
  ideas: The wife thinks it's a clot. I thought something had bitten me. | A clot, she says.
  concerns: My uncle lost a leg, and it does go through your mind. | Losing the leg, daft as it sounds.
  expectations: Some tablets or cream. I can't shut the shop. | Something to clear it up.
  impact: I'm serving customers from a stool. | I can't stand for long.
  injury: I've not knocked it. The only broken skin's between my toes, from athlete's foot. | No injury, just split athlete's foot.
  hair-nails: My toenails are thick and yellow, and I've athlete's foot with splits between the toes. | Bad toenails and athlete's foot.
  bites: I never saw a bite, and the cat's not scratched me. | No bites or scratches.
  animals: We've an old cat, who's never so much as scratched me. | One cat.
  exposures: I've not been in any rivers, ponds or the sea. | No water or chemicals.
  immobility: No long journeys, and I've not been laid up. I'm never off my feet. | I've not been laid up.
  clot-history: I've never had a clot. | No clots.
  breathlessness: My breathing's fine. You can hear that! | No trouble.
  chest-pain: No chest pain. | None.
  confusion: I'm no more confused than usual, ha. No, I'm fine. | My head's clear.
  nausea-vomiting: I've not been sick. I can keep tablets down. | No sickness.
  appetite: I'm eating and drinking fine. | Nothing puts me off my food.
  numbness: I can feel my feet all right. The nurse checks them. | No numbness.
  joint-pain: The ankle and knee bend fine. It's the skin that hurts. | My joints are all right.
  movement: I can walk on it all right. | I can get about.
  medical-history: Type 2 diabetes, six years now. And I'm told I'm too heavy. | Diabetes, and my weight.
  diabetes: I've type 2 diabetes. My sugars have been eight or nine this week. | Diabetes, fairly well behaved.
  cholesterol: My cholesterol's fine on the statin. | I take a statin for it.
  surgery: No operations. | Never been under the knife.
  previous-care: I've seen nobody about this. I had my yearly check in October. | Just my annual check.
  medication: Metformin for my diabetes, and atorvastatin. | Metformin for diabetes, and a statin.
  antibiotics: No antibiotics for years. | None lately.
  supplements: Only paracetamol. | Nothing else.
  allergies: Penicillin! My lips blew up and I couldn't breathe, when I was thirty. | Penicillin. My lips swelled and I was wheezing.
  family-history: Mum and my uncle both had sugar trouble. No clots. | Sugar trouble on Mum's side.
  smoking: I packed in smoking fifteen years ago. | Not for fifteen years.
  alcohol: A couple of beers on a Saturday. | Two a week.
  recreational-drugs: Drugs? No, never. | Never.
  occupation: I've a hardware shop. Ten hours a day on my feet. | I run a shop.
  living-situation: I live with my wife, over the shop. | With the wife.
  support: The wife will keep an eye on me, don't you worry. | I've my wife.
  diet: Too much bread, the nurse says. | I like my food.
  travel: Not since Cyprus, two summers back. | Not lately.
  immunisation: I've had my flu jab, and tetanus four years ago. | All up to date.
  driving: I drive the van. | Yes, for deliveries.
  sexual-history: Only the wife, thirty-four years. | Just my wife.
  admissions: Only A&E, when I was thirty. Penicillin made my lips blow up and I couldn't breathe. | Just that once, with the penicillin.
  skin-breaks: The skin's split between my right toes, from athlete's foot. No other cuts. | Only my athlete's foot, where it's split.
  redness: My right shin's red and hot. It began at the ankle and it's crept halfway up. | It's red and hot, and it's crept upwards.

findings:
  spreading:
    label: Hot redness spreading up one shin
    weight: 3
    topics: [rash, local-swelling, redness]
    tells: [crept]
    why: Warm, advancing redness of one leg is the defining feature.
    question: Have you noticed any rash or change in the skin?
    nudge: Ask what the leg looks like.
    direction: The surface can tell you which layer is in trouble.
  fever:
    label: Shivery at the onset
    weight: 2
    topics: [fever]
    tells: [shivery]
    why: Systemic upset points to infection and away from thrombosis or eczema.
    question: Have you had a fever?
    nudge: Ask about his temperature.
    direction: Find out whether this is confined to the leg.
  portal:
    label: Split skin between the toes
    weight: 2
    topics: [itch, injury, hair-nails, skin-breaks]
    tells: [athlete's foot]
    why: Tinea pedis is the commonest way in, and causes recurrence if left.
    question: Have you had any injury to the leg or foot?
    nudge: Ask about any injury or itching, right down to the foot.
    direction: Trouble in a leg often starts further down.
  diabetes:
    label: Has diabetes
    weight: 2
    topics: [medical-history, diabetes, medication]
    tells: [diabetes]
    why: It raises the risk of infection and lowers the threshold for review.
    question: Do you have any medical conditions?
    nudge: Ask about his long-term conditions.
    direction: His background affects how well he will heal.
  allergy:
    label: Anaphylaxis to penicillin
    weight: 3
    topics: [allergies, admissions]
    tells: [penicillin]
    why: The usual first choice, flucloxacillin, could kill him.
    question: Are you allergic to any medicines?
    nudge: Before you prescribe, ask the question you always should.
    direction: The standard treatment is not safe for everyone.
  mobile:
    label: No recent immobility
    weight: 1
    topics: [immobility]
    tells: [laid up]
    why: It lowers the chance of venous thrombosis, the main rival.
    question: Have you had any long journeys or time in bed?
    nudge: Ask whether he has been less mobile lately.
    direction: The main alternative has its own risk factors.
  moderate:
    label: Only moderate pain
    weight: 1
    topics: [calf-pain.severity]
    tells: [four out of ten]
    why: Pain out of proportion would suggest necrotising fasciitis.
    question: How bad is the pain out of ten?
    nudge: Have him score the pain.
    direction: Pain that outstrips the signs would be an emergency.

examination:
  legs:
    finding: The right shin is red, hot and tender from the ankle to halfway up, with mild oedema. The calf is soft and 1 cm larger than the left, with no deep tenderness. Foot pulses present.
    required: It shows one inflamed leg, with a soft calf and good pulses.
    nudge: Roll up both trouser legs and compare.
  skin:
    finding: A shiny, hot red area of 18 by 12 cm on the right shin. No blister, necrosis, crepitus or fluctuance. The fourth web space is white and fissured. Thickened toenails. No ulcer.
    required: It finds the way in and excludes signs of necrosis.
    nudge: Inspect the skin closely, and take his socks off.
  lymph-nodes: {finding: One tender 1.5 cm node in the right groin. No others.}
  general: {finding: Comfortable and talkative. BMI 33. Not toxic.}
  cardiovascular: {finding: Pulse 88 and regular. Heart sounds normal. Mild oedema of the right ankle only.}

values: {white-cells: 12.6, crp: 64, glucose: 9.2, hba1c: 56, d-dimer: 640}

tests:
  capillary-glucose:
    reasonable: Infection can upset diabetes, which would alter where he is treated.
  skin-scrapings:
    reasonable: They can confirm the fungal infection.
    report: Fungal hyphae seen in skin from the toe web.
  lower-leg-xray:
    inappropriate: There is no injury, ulcer or suspicion of bone infection.
  skin-biopsy:
    inappropriate: It makes a wound in an infected leg and adds nothing.
    report: Dermal oedema with neutrophils.
  d-dimer:
    reasonable: Thrombosis is the main rival, though infection raises the level too.
reasonableTests: [wound-swab, ultrasound-leg-veins, capillary-ketones, abpi, blood-cultures, urine-acr, creatine-kinase]

diagnosis:
  title: Cellulitis
  code: L03.90
  synonyms: [lower limb cellulitis, leg cellulitis, erysipelas, bacterial skin infection, skin and soft tissue infection, SSTI]
  giveaways: [skin infection]
  for:
    finding.spreading: Spreading hot redness
    finding.fever: Fever
    finding.portal: A way in between the toes
    exam.skin: One hot and tender shin

rivals:
  - title: Deep vein thrombosis
    for: {answer.leg-swelling: One swollen leg}
    against: {finding.mobile: No immobility, exam.legs: A soft calf}
  - title: Necrotising fasciitis
    for: {finding.diabetes: Diabetes with spreading redness}
    against: {finding.moderate: Modest pain, exam.skin: No necrosis or crepitus}
  - title: Venous eczema
    for: {exam.skin: A red shin}
    against: {finding.fever: Fever, exam.legs: Only one leg}

management:
  actions:
    antibiotic:
      label: Give an oral antibiotic that is not a penicillin
      weight: 3
      wordings: [doxycycline, clarithromycin, erythromycin, macrolide, clindamycin, IV clindamycin]
    mark:
      label: Mark the edge
      weight: 2
      wordings: [mark the edge, mark the border, draw around, outline, demarcate, mark the area]
    elevate:
      label: Raise the leg
      weight: 2
      wordings: [elevate, elevation, raise the leg, leg up]
    tinea:
      label: Treat the athlete's foot
      weight: 2
      wordings: [antifungal, terbinafine, clotrimazole, miconazole, treat tinea]
    review:
      label: Review in two to three days, or sooner if worse
      weight: 2
      wordings: [48 hours, safety net, review in 2 days, return if worse, follow up]
    analgesia:
      label: Give simple pain relief
      weight: 1
      wordings: [paracetamol, analgesia, pain relief, painkillers]
  harmful:
    penicillin:
      label: Prescribing a penicillin
      penalty: 3
      why: He has had anaphylaxis to it.
      wordings: [flucloxacillin, co-amoxiclav, amoxicillin, benzylpenicillin]
    cephalosporin:
      label: Prescribing a cephalosporin
      penalty: 2
      why: After anaphylaxis to penicillin it can cross-react, and safe choices exist.
      wordings: [cefalexin, cephalexin, ceftriaxone, cefuroxime]
  modelPlan: Oral doxycycline for seven days, given his allergy. Mark the edge, elevate the leg and take paracetamol. Terbinafine cream between the toes. Check his sugars daily. Review in 48 hours, and go to hospital for rapid spread, severe pain, blisters, vomiting or confusion.

hints:
  thinking:
    - needs: []
      leadsTo: finding.spreading
      text: Work out which layer of the leg hurts. Start with what he can see.
    - needs: [finding.spreading]
      leadsTo: finding.portal
      text: Heat and advancing redness suggest that something has got in. Look for the door.
    - needs: [finding.spreading]
      leadsTo: finding.allergy
      text: You are probably about to write a prescription. Make sure that it is safe for him.
  historyDone: There is a way in, a susceptible host and an advancing edge. One of his answers rules out the usual tablet.
  examinationDone: The trouble is on the surface of one leg, and nothing suggests that it has gone deeper.
  investigationsDone: No test is needed to name this. Decide from the leg and his observations whether he can be treated at home.

teaching: Cellulitis is a clinical diagnosis, and almost always affects one leg. Look between the toes for the way in, mark the edge and review in two to three days. Flucloxacillin is the usual choice, so ask about allergy first. Clarithromycin and erythromycin interact with his statin, so pause it or choose doxycycline. Severe pain or rapid spread suggests necrotising infection.
