format: 1
id: ivor-nakagawa
title: A new rash
specialty: Dermatology
difficulty: 1
presentation: rash
hintPool: 3
patient: {name: Ivor Nakagawa, age: 71, sex: male, manner: stoical}
setting: GP surgery, 11:10
briefing: His wife rang for a same-day appointment after seeing his skin. He takes off his coat rather carefully.
vitals: {heartRate: 80, bloodPressure: 142/80, respiratoryRate: 15, oxygenSaturation: 97, temperature: 37.4}

topics:
  rash-pain:
    name: Whether the rash hurts
    examples: [Is it painful?, Is the rash painful?, Does the rash hurt?, Is the rash sore?, Did you have pain before the rash appeared?, Did the pain come before the rash?]
  spots:
    name: Blistering
    examples: [Any blisters?, Does the rash have blisters?, Are the spots filled with fluid?, Is it weeping or crusting?]
  vulnerable-contacts:
    name: Vulnerable people around him
    examples: [Are you in contact with anyone pregnant?, Is anyone in your family pregnant?, Do you spend time with babies or anyone vulnerable?]
  spread:
    name: Spread of the rash
    examples: [Is the rash spreading?, Has the rash spread?, Does it cross the midline?]
  childhood-pox:
    name: Childhood infections
    examples: [Have you had chickenpox?, Did you have chickenpox as a child?, Have you ever had chicken pox?]

symptoms:
  rash:
    answer: I've come out in a rash. My wife doesn't like the look of it. | There's a rash, yes.
    onset: The first spots came yesterday morning. | Only since yesterday morning.
    onset-speed: Quite quickly. A few spots at breakfast and a good many by bedtime. | Over a day.
    trigger: Nothing I can think of. I'd been pruning, but I do that every year. | No reason that I know of.
    site: It's in a band round my right ribs, from the spine to the front. There's nothing on the left. | A band on the right side of my trunk only.
    radiation: It's crept round in a band on the right, and stops dead at the middle. | Just along that one band.
    character: Red patches with clusters of little blisters on them, full of clear water. | Bunches of small blisters.
    severity: It's a fair-sized patch. I'd not have come on my own account. | Bad enough, I suppose.
    timing: It's there all the time. | It doesn't come and go.
    progression: There were fresh ones this morning. | It's still coming out.
    aggravating: My shirt rubbing on it. | Clothes touching it.
    relieving: A cool cloth is some help. | Keeping it cool.
    treatments-tried: My wife dabbed calamine on, and I've had paracetamol. Not much use. | Calamine and paracetamol.
    previous-episodes: No, never a rash like this. | It's new to me.
  chest-pain:
    answer: I've a burning in the skin over my ribs. It started three days before there was anything to see. | A burning over the ribs, which came before the rash.
    onset: Four days ago, so three days ahead of the spots. | Four days now.
    site: On the right, just where the rash is. | Under the rash.
    character: Burning, with jabs like an electric shock. | Like a scald.
    severity: Six out of ten, if you press me. | About six.
    exertional: Walking makes no odds to it. | Effort doesn't affect it.
    pleuritic: Breathing doesn't affect it. | No worse with a breath.
  back-pain:
    answer: There's a burning below my shoulder blade, which began days before the rash. I thought I'd pulled something. | My back was burning before the rash came.
    onset: Four days ago. | Four days or so.
  numbness:
    answer: The skin there was tingling and burning for days before the rash. Nothing in my arms or legs. | A tingling and burning there, before the spots.
    onset: Four days back. | About four days.
  itch:
    answer: It itches a little, but it's too tender to scratch. | More sore than itchy.
    onset: Just this last day. | A day or so.
  fatigue:
    answer: I've felt a bit under the weather. | Somewhat tired.
    onset: Three or four days. | A few days.
  sleep:
    answer: I've slept poorly. I can't get comfortable. | Broken nights.
    onset: The last three nights. | Three nights.
  local-swelling:
    answer: The skin is red where the rash is. No joints are swollen. | Only redness at the rash.
    onset: About a day. | It came with the spots.
answers:
  complaint: I've a rash. I dare say it's nothing. | My wife sent me about this rash.
  tell-more: It's not pleasant, but I've had worse. | There's not a lot more to say.
  ideas: I wondered if I'd brushed against something in the garden. | Some plant, perhaps.
  concerns: I'd not want to give anything to the family. | Whether it's catching.
  expectations: Some ointment, I suppose. | Whatever you think best.
  impact: I've left the garden alone, and the seat belt is a nuisance. | It's slowed me down a little.
  fever: I've not had a real fever or shivers. | No temperature to speak of.
  eye-pain: My eyes are fine, and there's nothing on my face. | No soreness. My eyes are fine.
  red-eye: No redness, my eyes are fine. | My eyes are fine, thank you.
  vision: My eyes are fine, and I see as well as ever. | No change in my sight.
  ear-pain: No earache or spots in my ears. | My ears are all right.
  headache: No headache. | My head's clear.
  weakness: No weakness anywhere. | My strength is normal.
  breathlessness: I'm not short of breath. | My breathing's normal.
  weight-change: My weight hasn't altered in years. | Same weight as ever.
  new-products: No new soaps or powders. | Nothing new on my skin.
  bites: I've not been bitten or stung. | No bites.
  medical-history: Only blood pressure. I had chickenpox and measles as a boy, like everyone. | Blood pressure, and chickenpox as a child.
  blood-pressure: My blood pressure's been treated for ten years. It's well enough controlled. | It's high, but controlled.
  steroids: I take no steroids, and there's nothing wrong with my immune system. | No steroids or immune trouble.
  cancer-history: I've never had cancer. | No cancer.
  surgery: I had a hernia repaired at sixty. | Just a hernia.
  admissions: Only a day in hospital for my hernia. | Just for the hernia.
  medication: I take amlodipine, five milligrams a day. | Only amlodipine.
  supplements: Just paracetamol this week, and calamine. | Paracetamol from the chemist.
  medication-changes: No new tablets for years. | Nothing's changed.
  allergies: I've no allergies. | None.
  immunisation: I have the flu jab. I was invited for another one at seventy, and never went. I'd had chickenpox as a boy, so I didn't see the need. | Flu only. I had chickenpox itself as a boy.
  sick-contacts: Nobody's been ill or had a rash. Our daughter, who's expecting, is due to visit on Sunday. | No one's ill. Our daughter's expecting, and visits on Sunday.
  family-history: My mother had a stroke at ninety. No skin trouble. | Nothing but Mother's stroke.
  smoking: I gave up smoking forty years ago. | Not for forty years.
  alcohol: I have a small whisky on Saturdays. | One whisky a week.
  recreational-drugs: I've never taken drugs. | Certainly not.
  diet: I eat well. Plenty of fish and vegetables. | A sensible diet.
  exercise: I garden, and walk most days. | Gardening and walking.
  occupation: I'm a retired piano tuner. | I tuned pianos.
  living-situation: I live with my wife. Our daughter is expecting her first, and comes most Sundays. | With my wife. Our daughter, who's expecting, visits weekly.
  support: I look after myself, and my wife keeps me in order. | I need no help.
  travel: I've not been abroad this year. | No travel.
  sexual-history: Only my wife, these forty-five years. | Just my wife.
  driving: I still drive. | Yes, I drove here.
  rash-pain: It's a burning pain, with jabs. That began three days before there was anything to see. | A burning, which came before the rash.
  spots: There are clusters of little blisters, full of clear water. None has crusted yet. | Small blisters, in bunches.
  vulnerable-contacts: Our daughter is expecting her first, and she visits on Sundays. | Only our daughter, who's expecting.
  spread: It's crept round in a band on the right, and stops dead at the middle. | Just along that one band.
  childhood-pox: I had chickenpox as a boy, like everyone. | Chickenpox, yes, as a child.
findings:
  dermatomal:
    label: One-sided band that stops at the midline
    weight: 3
    topics: [rash.site, rash.radiation, spread]
    tells: [band]
    why: A rash confined to one dermatome has come down a sensory nerve.
    question: Where is the rash?
    nudge: Ask exactly where the rash lies.
    direction: The shape of the affected area can matter more than the spots.
  vesicles:
    label: Clustered blisters
    weight: 2
    topics: [rash.character, spots]
    tells: [blisters]
    why: Grouped vesicles on a red base are the mark of a herpes virus.
    question: What does the rash look like?
    nudge: Have him describe the spots themselves.
    direction: The type of lesion shortens the list quickly.
  prodrome:
    label: Burning pain came before the rash
    weight: 3
    topics: [chest-pain, back-pain, numbness, rash-pain]
    tells: [burning]
    why: Neuropathic pain precedes the eruption by a few days, and can mimic disease in the chest.
    question: Have you had any tingling or numbness?
    nudge: He will not complain. Ask about pain or odd sensations in his chest or back.
    direction: What he felt may have begun before what he saw.
  window:
    label: Rash appeared yesterday
    weight: 2
    topics: [rash.onset]
    tells: [yesterday morning]
    why: Antivirals work best when started within 72 hours of the rash.
    question: When did the rash start?
    nudge: Date the first spot.
    direction: Some treatments depend on the clock.
  varicella:
    label: Had chickenpox as a child
    weight: 1
    topics: [medical-history, immunisation, childhood-pox]
    tells: [chickenpox]
    why: The virus has lain in a dorsal root ganglion ever since.
    question: What illnesses have you had in the past?
    nudge: Take his past history, right back to boyhood.
    direction: An old illness can have a bearing on a new one.
  immunity:
    label: Not immunosuppressed
    weight: 1
    topics: [steroids]
    tells: [immune]
    why: Severe immunosuppression risks dissemination and may need intravenous treatment.
    question: Do you take steroids or have a weak immune system?
    nudge: Check whether anything might lower his defences.
    direction: His defences decide whether he can be treated at home.
  eyes:
    label: No eye symptoms
    weight: 1
    topics: [eye-pain, red-eye, vision]
    tells: [eyes are fine]
    why: Involvement of the eye needs same-day specialist care.
    question: Have you had any pain in your eyes?
    nudge: Screen for trouble with his eyes.
    direction: One site would turn this into an emergency.
  pregnant-contact:
    label: Pregnant daughter visits
    weight: 1
    topics: [living-situation, sick-contacts, vulnerable-contacts]
    tells: [expecting]
    why: Blister fluid can give chickenpox to a pregnant woman who is not immune.
    question: Who is at home with you?
    nudge: Ask who shares or visits his home.
    direction: Your advice may need to protect others.
examination:
  general:
    finding: Looks well, but winces as his shirt comes off. No pallor or wasting.
    required: Systemic illness would suggest dissemination or an underlying cause.
    nudge: Judge first how well he is overall.
  skin:
    finding: Crops of clear vesicles on red bases in a strip from the spine to the sternum at the right T6 level, not crossing the midline. Light touch there is painful. No pus or spreading redness. No lesions elsewhere, including the face.
    required: The appearance and distribution make the diagnosis.
    nudge: Have his shirt off, and look front and back.
  lymph-nodes: {finding: "One small, tender, mobile node in the right axilla. None elsewhere."}
  abdominal: {finding: Soft and not tender. An old scar in the right groin. No mass or enlarged organ.}
values: {crp: 8, creatinine: 92}
tests:
  urea-electrolytes: {reasonable: "Antivirals and neuropathic painkillers are cleared by the kidney, but treatment should not wait for the result."}
  viral-skin-swab: {reasonable: It confirms the cause if there is doubt., report: Varicella zoster virus DNA detected. Herpes simplex not detected.}
  dermoscopy: {reasonable: Harmless but not needed., report: Grouped cloudy vesicles with a red rim. No burrows.}
  skin-biopsy: {inappropriate: It is painful and the appearance is typical., report: An intraepidermal vesicle with multinucleated keratinocytes.}
  ct-chest: {inappropriate: The skin explains his pain.}
reasonableTests: [wound-swab, troponin, chest-xray]
diagnosis:
  title: Shingles
  code: B02.9
  synonyms: [herpes zoster, zoster, thoracic zoster, VZV reactivation, varicella zoster reactivation]
  giveaways: [VZV, herpes, post-herpetic]
  for:
    finding.dermatomal: A single dermatome
    finding.vesicles: Grouped vesicles
    finding.prodrome: Pain before the rash
rivals:
  - title: Contact dermatitis
    for: {finding.vesicles: Blisters after gardening}
    against: {finding.prodrome: Pain came first, finding.dermatomal: Covered skin in one dermatome}
  - title: Cellulitis
    for: {answer.local-swelling: Red and tender skin}
    against: {exam.skin: Vesicles that stop at the midline, answer.fever: No fever}
  - title: Scabies
    for: {answer.itch: Some itch}
    against: {finding.dermatomal: One side only, finding.prodrome: Pain outweighs itch}
management:
  actions:
    antiviral: {label: Start an oral antiviral today, weight: 3, wordings: [aciclovir, acyclovir, valaciclovir, famciclovir, antiviral]}
    analgesia: {label: Give regular pain relief, weight: 1, wordings: [analgesia, paracetamol, codeine, co-codamol, pain relief]}
    neuropathic: {label: Add a neuropathic agent if pain is not controlled, weight: 2, wordings: [amitriptyline, gabapentin, pregabalin, duloxetine, neuropathic agent]}
    contacts: {label: Keep away from vulnerable people until the rash crusts, weight: 3, wordings: [avoid pregnant, avoid immunocompromised, avoid contact, until crusted, avoid daughter]}
    skin-care: {label: Keep the rash clean and covered, weight: 1, wordings: [cover rash, cover blisters, clean and dry, loose clothing, non-adherent dressing]}
    safety-net: {label: Warn about lasting pain and spread, weight: 1, wordings: [post-herpetic neuralgia, safety net, return if worse, PHN]}
    vaccine: {label: Offer vaccination after recovery, weight: 1, wordings: [Shingrix, vaccine, vaccination, immunisation]}
  harmful:
    topical-steroid: {label: Treating the rash with a steroid cream, penalty: 1, why: It does not help and encourages infection., wordings: [topical steroid, steroid cream, hydrocortisone cream, betamethasone]}
  modelPlan: Start aciclovir 800 mg five times a day for seven days, with plenty to drink. Regular paracetamol, adding gabapentin if needed. Keep the rash clean and dry under loose clothing. Avoid pregnant women, newborns and immunocompromised people until crusted. Warn about post-herpetic neuralgia and to return if the rash spreads. Offer Shingrix after recovery.
hints:
  thinking:
    - {needs: [], leadsTo: finding.dermatomal, text: Rashes from within tend to be symmetrical. Find out whether this one is.}
    - {needs: [finding.dermatomal], leadsTo: finding.prodrome, text: "Few things in the body respect the midline, but nerves do. Ask what he has felt there."}
    - {needs: [finding.prodrome], leadsTo: finding.window, text: A nerve was irritated before the skin broke out. How old the rash is decides what you can still do.}
  historyDone: Nerve pain came first, then blisters in that nerve's territory. Consider what his boyhood left behind.
  examinationDone: Map the strip on to a chart of sensory nerve roots.
  investigationsDone: No test is needed, and none should delay treatment. The answer is on his skin.
teaching: Pain followed by grouped vesicles in one dermatome is shingles. Give an oral antiviral within 72 hours of the rash to anyone over 50. Check for eye involvement and immunosuppression, treat the pain properly, and remember that it can give chickenpox to people who have never had it until the last blister crusts.
