format: 1
id: adrian-toure
title: A rash that won't clear
specialty: Dermatology
difficulty: 1
presentation: rash
hintPool: 3
patient: {name: Adrian Toure, age: 34, sex: male, manner: guarded}
setting: GP surgery, 17:40
briefing: He booked the last appointment of the day and told reception only that it was about his skin. He has kept his jacket on.
vitals: {heartRate: 72, bloodPressure: 132/82, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  flaking:
    name: Flaking of the skin
    examples: [Is it scaly?, Does the rash flake?, Is the skin flaky or scaly?, Does it bleed if you scratch it?]
  sunlight:
    name: Effect of sunlight
    examples: [Does sunlight help?, Is it better in the sun?, Does sunshine make a difference to the rash?]
  soreness:
    name: Whether the rash hurts
    examples: [Is it painful?, Is the rash painful?, Is the rash sore?, Does the rash hurt?]
  spread:
    name: Spread of the rash
    examples: [Is the rash spreading?, Has the rash spread?, Is the rash getting bigger?]
  scalp:
    name: Scalp
    examples: [Is it on your scalp?, Is your scalp affected?, Do you have it in your hair?]

symptoms:
  rash:
    answer: I've got a rash, in patches. It won't go. | Patches of rash that won't shift.
    onset: About eight months ago. | Eight months, roughly.
    onset-speed: Slowly. One patch, then another. | It built up gradually.
    trigger: It began around when my marriage broke up. Could be coincidence. | Around the time my marriage ended.
    site: Backs of both elbows and the fronts of my knees. A bit at the base of my spine, and in my hair. | Elbows, knees, lower back and scalp.
    radiation: The patches get wider, but they keep to the same few places. | They only grow at the edges.
    character: Thick, raised patches with a sharp edge and silvery flakes on top. They bleed a bit if I pick them. | Thick, with silvery flakes.
    severity: It's not painful. It's the look of it. | More ugly than sore.
    timing: It's there all the time. | It never clears.
    progression: The patches are slowly getting bigger. | A bit worse each month.
    aggravating: Cold weather. And wherever I graze myself, a new patch grows along the mark. | The cold, and any graze turns into a new patch.
    relieving: It faded a lot in the summer sun, then came back. | Sunshine helped.
    treatments-tried: Athlete's foot cream from the chemist, for a month. It did nothing. | An antifungal cream. Useless.
    previous-episodes: Never before this. | It's the first time.
  itch:
    answer: The patches itch a bit. Not badly, and no more at night. | A mild itch, only on the patches.
    onset: Since they appeared, eight months ago. | As long as I've had them.
    severity: Two or three out of ten. | Mild.
    timing: On and off, when the skin's dry. | Now and then.
  hair-nails:
    answer: My fingernails have tiny dents in them, and two are lifting at the tip. I get bad dandruff too. | Tiny dents in my nails, and dandruff.
    onset: Four or five months. | A few months back.
  mood:
    answer: I'm fed up, and embarrassed to be seen. I still get on with things. | Embarrassed, mostly. A bit fed up.
    onset: Since the patches got big enough to notice. | About six months.
answers:
  complaint: It's my skin. I've a rash that won't clear. | A rash. I've had it a while.
  tell-more: Not much to tell. I thought it would go by itself and it hasn't. | I've been putting off coming in.
  ideas: I thought it was ringworm, from the gym. | Some sort of fungus, I assumed.
  concerns: That it's catching. My daughter stays at weekends. | Passing it to my little girl.
  expectations: Something that gets rid of it. | A cream that works.
  impact: I've stopped swimming and I wear long sleeves everywhere. I'm too embarrassed to date. | I'm embarrassed, so I cover up.
  joint-pain: No, my joints are fine. No sore or swollen fingers, toes or heels. | No trouble with my joints.
  stiffness: I'm not stiff in the mornings. My joints move fine. | No stiffness. My joints are all right.
  local-swelling: None of my joints are swollen. The patches are just on the skin. | No swollen joints.
  back-pain: No, my back doesn't hurt. | No backache.
  fever: No fever. I feel well in myself. | No temperature.
  sore-throat: I had no sore throat, before it or since. | My throat's been fine.
  sleep: I sleep all right. My skin doesn't wake me. | Sleep's fine.
  red-eye: No, my eyes have never been red or sore. | My eyes are fine.
  genital-symptoms: There's nothing down there. | No rash or sores down below.
  enjoyment: I still enjoy most things, especially time with my daughter. | I haven't lost interest.
  stress: My marriage ended last spring. It's been a hard year. | My marriage broke up. That's been stressful.
  self-harm: No. I've never thought of harming myself. | Nothing like that.
  new-products: Same soap and washing powder as always. | No new products.
  atopy: I've never had eczema or hay fever, even as a kid. | No eczema, no hay fever.
  sick-contacts: Nobody else has a rash or an itch, not even my daughter. | Nobody around me has it.
  medical-history: I've no medical problems. | Nothing. I'm never here.
  surgery: I've had no operations. | No surgery.
  medication: I'm not on any tablets. | Nothing prescribed.
  supplements: I bought an antifungal cream, that's all. No vitamins. | Only a cream from the chemist.
  allergies: I've no allergies. | None that I know of.
  family-history: My dad has had scaly patches on his arms for years. He uses some ointment. | Dad gets scaly patches too.
  smoking: I smoke ten a day. I started again last year. | Ten cigarettes a day.
  alcohol: I have two or three cans of lager most nights. More than I used to. | A few cans, most nights.
  recreational-drugs: I don't do drugs. | No drugs.
  diet: I eat a lot of ready meals. | Ready meals, mainly.
  exercise: I used to go to the gym. Not lately. | Not much exercise now.
  occupation: I sell kitchens, in a showroom. | I'm in kitchen sales.
  living-situation: I live alone in a flat. My daughter's six and comes at weekends. | On my own, with my daughter at weekends.
  support: I talk to my brother, sometimes. | There's my brother.
  travel: I've not been abroad for two years. | No travel.
  immunisation: I had the usual jabs. | All the routine ones.
  sexual-history: I've not slept with anyone for about a year. | No partner at present.
  driving: I drive to work. | Yes, I drive.
  flaking: The patches are thick, with a sharp edge and silvery flakes. They bleed a bit if I pick them. | Thick, and they shed silvery flakes.
  sunlight: The patches faded a lot in the summer sun, then came back. | Sunshine helps, while it lasts.
  soreness: The rash doesn't hurt. It's the look of it. | It's not sore.
  spread: The patches slowly get wider, but they keep to the same few places. | They only grow at the edges.
  scalp: It's in my hair, yes. And on the backs of my elbows and the fronts of my knees. | Scalp, elbows and knees.
findings:
  distribution:
    label: Affects extensor surfaces and scalp
    weight: 3
    topics: [rash.site, scalp]
    tells: [elbows]
    why: Symmetrical disease of the elbows, knees, sacrum and scalp is typical. Eczema prefers the flexures.
    question: Where on your body is the rash?
    nudge: Have him map out which parts of him are affected.
    direction: In skin disease, distribution is half of the answer.
  scale:
    label: Thick, sharply edged patches with silvery scale
    weight: 3
    topics: [rash.character, flaking]
    tells: [silvery]
    why: A sharp border and loose scale that bleeds when lifted reflect rapid epidermal turnover.
    question: What does the rash look like?
    nudge: Get him to describe the look of a patch.
    direction: The edge and the surface separate the common long-lasting rashes.
  koebner:
    label: New patches form where the skin is grazed
    weight: 1
    topics: [rash.aggravating]
    tells: [graze]
    why: This is the Koebner phenomenon, which only a few conditions show.
    question: Does anything make the rash worse?
    nudge: Find out what makes his skin flare.
    direction: What provokes a rash can be as telling as its look.
  nails:
    label: Pitted, lifting nails
    weight: 2
    topics: [hair-nails]
    tells: [dents]
    why: Pitting and onycholysis support the diagnosis and mark a higher risk of arthritis.
    question: Have you noticed any change in your nails or hair?
    nudge: Skin includes its appendages. Ask about his nails.
    direction: Some rashes leave a signature at the fingertips.
  joints:
    label: No joint symptoms
    weight: 2
    topics: [joint-pain, stiffness, local-swelling]
    tells: [joints]
    why: An associated arthritis would need prompt referral to rheumatology.
    question: Have you had any pain in your joints?
    nudge: Look beyond the skin, and ask about aches or stiffness.
    direction: Some skin diseases have a rheumatological side that changes the plan.
  father:
    label: Father has a similar rash
    weight: 1
    topics: [family-history]
    tells: [scaly patches]
    why: About a third of patients have an affected close relative.
    question: Does anyone in your family have skin problems?
    nudge: Ask about his relatives' skin.
    direction: Inheritance makes some rashes much more likely.
  burden:
    label: Embarrassed by his skin
    weight: 2
    topics: [impact, mood]
    tells: [embarrassed]
    why: The effect on his life counts towards severity as much as the area involved.
    question: How is this affecting your daily life?
    nudge: He says little unprompted. Ask what this has meant for him day to day.
    direction: The size of a rash says little about its cost to the person.
  alcohol:
    label: Drinks most nights
    weight: 1
    topics: [alcohol]
    tells: [most nights]
    why: Alcohol worsens the condition and limits later systemic treatment.
    question: How much alcohol do you drink?
    nudge: Cover his drinking habits.
    direction: Lifestyle can keep a rash going.
examination:
  general: {finding: "Well, with a BMI of 28. No pallor, jaundice or clubbing."}
  skin:
    finding: Symmetrical, sharply demarcated, violet-red plaques with thick silvery scale over the extensor elbows, knees, sacrum and hairline, about 5% of the body surface. One linear plaque on the shin. No central clearing, burrows or pustules. Six fingernails are pitted and two show onycholysis.
    required: The diagnosis rests on morphology and distribution, and treatment on extent.
    nudge: Ask him to undress, and look at all of his skin.
  joints:
    finding: No synovitis, dactylitis or tenderness at the heels. Full, painless movement.
    required: Everyone with this rash should be screened for arthritis.
    nudge: Add a brief musculoskeletal screen.
  legs: {finding: "Scaly plaques over both knees. Calves soft, with no oedema or ulcers. Pulses present."}
values: {total-cholesterol: 5.4, hdl-cholesterol: 1.1, triglycerides: 2.1, ggt: 64}
tests:
  lipids: {reasonable: "The rash needs no test, but it raises cardiovascular risk, and he smokes and is overweight."}
  dermoscopy: {reasonable: It can support the clinical impression., report: Evenly spaced dotted vessels on a pale red ground with white scale.}
  alcohol-audit: {reasonable: He drinks most nights., report: "AUDIT score 10, in the increasing-risk range."}
  phq-9: {reasonable: Visible skin disease often lowers mood., report: "PHQ-9 score 6, with no thoughts of self-harm."}
  skin-biopsy: {inappropriate: The appearance is typical and a biopsy would leave a scar and perhaps a new plaque., report: "Regular acanthosis with parakeratosis, a thin granular layer and neutrophils in the stratum corneum."}
  specific-ige: {inappropriate: Nothing suggests allergy.}
reasonableTests: [skin-scrapings, ggt, gad-7, wound-swab, throat-swab, syphilis-serology]
diagnosis:
  title: Psoriasis
  code: L40.0
  synonyms: [plaque psoriasis, chronic plaque psoriasis, psoriasis vulgaris]
  giveaways: [psoriatic]
  for:
    finding.distribution: Extensor surfaces and scalp
    finding.scale: Sharp edges and silvery scale
    finding.nails: Nail pitting
    finding.father: Affected father
rivals:
  - title: Atopic eczema
    for: {answer.itch: Itchy patches}
    against: {finding.distribution: Spares the flexures, answer.atopy: No atopy}
  - title: Tinea corporis
    for: {finding.scale: Scaly patches with a clear edge}
    against: {exam.skin: Symmetrical with no central clearing, answer.rash.treatments-tried: No response to an antifungal}
  - title: Scabies
    for: {answer.itch: Itch}
    against: {answer.sick-contacts: No itchy contacts, exam.skin: No burrows}
management:
  actions:
    steroid: {label: Apply a potent topical corticosteroid daily for up to four weeks, weight: 3, wordings: [topical steroid, topical corticosteroid, steroid cream, betamethasone, Betnovate, Dovobet, Enstilar]}
    vitamin-d: {label: Apply a vitamin D analogue, weight: 3, wordings: [vitamin D analogue, calcipotriol, topical vitamin D, Dovonex, Dovobet, Enstilar]}
    emollient: {label: Use emollients freely, weight: 2, wordings: [emollient, moisturiser, soap substitute, Epaderm]}
    scalp: {label: Treat the scalp, weight: 1, wordings: [scalp application, tar shampoo, scalp treatment, medicated shampoo]}
    lifestyle: {label: Help him stop smoking and drink less, weight: 2, wordings: [smoking cessation, stop smoking, reduce alcohol, cut down alcohol, lifestyle advice]}
    explain: {label: Explain that it is long-term and not contagious, weight: 1, wordings: [not contagious, not infectious, chronic condition, information leaflet]}
    follow-up: {label: Review in four weeks and refer if control is poor, weight: 1, wordings: [review in 4 weeks, follow up, dermatology, phototherapy]}
  harmful:
    systemic-steroid: {label: Giving oral corticosteroids, penalty: 2, why: Withdrawal can provoke a pustular or erythrodermic flare., wordings: [prednisolone, oral steroids, systemic steroids]}
  modelPlan: Explain that this is a chronic condition and not contagious. Emollient freely. A potent topical steroid each morning and calcipotriol each evening for four weeks, with a scalp application. Offer smoking cessation and help to reduce alcohol. Review in 4 weeks, asking about mood and joints, and refer to dermatology if control is poor.
hints:
  thinking:
    - {needs: [], leadsTo: finding.distribution, text: A lasting rash is sorted by where it sits and what it looks like. Start with where.}
    - {needs: [finding.distribution], leadsTo: finding.scale, text: The outer sides of the limbs are an odd place for eczema. The surface and border of a patch would narrow it further.}
    - {needs: [finding.scale], leadsTo: finding.nails, text: Heaped scale means skin that is turning over too fast. His nails grow from the same kind of tissue.}
  historyDone: Combine the sites, the surface, the nails and his father. One inherited inflammatory condition covers them all.
  examinationDone: Note the symmetry, the sharp borders and the lack of central clearing. Quiet joints decide who can manage this.
  investigationsDone: No test is needed to name this rash. The answer comes from what you saw and heard.
teaching: Chronic plaque psoriasis is a clinical diagnosis, made from well-defined scaly plaques on extensor surfaces and the scalp. On darker skin the plaques look violet or brown rather than red. Always ask about joints, mood and cardiovascular risk. Start with an emollient, a potent topical corticosteroid and a vitamin D analogue, and avoid oral steroids.
