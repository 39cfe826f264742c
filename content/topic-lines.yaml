# What any patient can say about each topic of topics.tsv.

# name       the label a learner sees
# noun       a symptom's lay name, to follow "no" or "the"
# askBack    completes "Do you mean ...?" and never implies an answer
# default    two wordings of one fact, used when the case says nothing
# parents    broader topics whose default would be false if this one is present
# words      lay phrases that show a generated reply mentions the topic
# only       who the topic applies to (ages in years, inclusive)
# otherwise  the reply when it cannot apply, by reason

# In {I|he}, the left is the patient's own form and the right is a carer's, written for a male patient.

greeting:
  name: Greeting and introduction
  askBack: you'd like to have a talk with me

name:
  name: Name
  askBack: "{my|his} name"

age:
  name: Age
  askBack: how old {I am|he is}

complaint:
  name: Presenting complaint
  askBack: why {I'm|we're} here

tell-more:
  name: Inviting more detail
  askBack: you'd like me to say more about that
  default:
    - I'm not sure how else to put it. Ask me whatever you need to.
    - It's hard to know what to add. It might be easier if you ask me.

anything-else:
  name: Anything else
  askBack: whether there's anything I'd like to add
  default:
    - Nothing else comes to mind, but do ask.
    - I'm not sure what's worth mentioning, so ask me whatever you need.

ideas:
  name: Ideas about the cause
  askBack: what I think is going on
  default:
    - I really don't know what's causing it.
    - I couldn't tell you what's behind it.

concerns:
  name: Concerns
  askBack: whether anything's worrying me
  default:
    - It's hard to put my finger on one particular worry.
    - I couldn't pick out any one worry, really.

expectations:
  name: Expectations
  askBack: what I'm hoping you'll do
  default:
    - I'm just hoping you can tell me what's best to do.
    - I'd just like your advice on what to do next.

impact:
  name: Effect on daily life
  askBack: how it affects {my|his} day-to-day life
  default:
    - It's hard to say how much it affects {me|him} day to day.
    - I couldn't really say what difference it makes to {my|his} day.

onset:
  name: When it began
  askBack: when it started
  default:
    - I couldn't really say when that started.
    - I'm not sure exactly how long that's been going on.

onset-speed:
  name: Sudden or gradual start
  askBack: whether it came on suddenly or gradually
  default:
    - I couldn't say whether it came on suddenly or gradually.
    - I'm not sure how quickly it came on.

trigger:
  name: What set it off
  askBack: what was happening when it started
  default:
    - I couldn't say what set it off.
    - I'm not sure what might have started it.

site:
  name: Where it is
  askBack: where it is
  default:
    - It's hard to say exactly where it is.
    - I couldn't really point to the exact place.

radiation:
  name: Whether it spreads
  askBack: whether it spreads anywhere
  default:
    - I couldn't say whether it spreads anywhere.
    - I'm not sure if it goes anywhere else.

character:
  name: What it is like
  askBack: what it's like
  default:
    - It's hard to describe what it's like.
    - I can't really find the words to describe it.

severity:
  name: How bad it is
  askBack: how bad it is
  default:
    - It's hard to say how bad it is.
    - I couldn't really put a number on how bad it is.

timing:
  name: Pattern over time
  askBack: how often it's there, and for how long
  default:
    - I haven't really kept track of when it's there.
    - I couldn't say what sort of pattern it follows.

progression:
  name: Getting better or worse
  askBack: whether it's changed since it started
  default:
    - It's hard to say whether it's getting better or worse.
    - I couldn't tell you if it's changed since it started.

aggravating:
  name: What makes it worse
  askBack: whether anything makes it worse
  default:
    - I couldn't say what makes it worse.
    - I'm not sure if anything in particular makes it worse.

relieving:
  name: What makes it better
  askBack: whether anything makes it better
  default:
    - I couldn't say what makes it better.
    - I'm not sure if anything in particular eases it.

treatments-tried:
  name: Treatments tried
  askBack: whether {I've|he's} tried anything for it
  default:
    - I can't think of anything {I've|he's} tried for that in particular.
    - I don't recall {trying|him trying} anything specially for that.

previous-episodes:
  name: Previous episodes
  askBack: whether it's happened before
  default:
    - I can't remember whether it's happened before.
    - I couldn't say for sure if {I've|he's} had that before.

exertional:
  name: Link with exertion
  askBack: whether being active makes a difference to it
  default:
    - I haven't noticed whether being active makes a difference.
    - I couldn't say if it's any different with effort or rest.

pleuritic:
  name: Pain on breathing in
  askBack: whether it hurts when {I breathe|he breathes} in or {cough|coughs}
  default:
    - I haven't noticed that breathing in or coughing makes a difference.
    - I couldn't say that a deep breath or a cough changes anything.

positional:
  name: Link with posture
  askBack: whether {my|his} position makes a difference to it
  default:
    - I haven't noticed that changing position makes a difference.
    - I couldn't say that it depends on what position {I'm|he's} in.

meal-related:
  name: Link with eating
  askBack: whether eating makes a difference to it
  default:
    - I haven't noticed that eating makes a difference.
    - I couldn't say that it's got anything to do with meals.

fever:
  name: Fever
  noun: fever
  askBack: whether {I've|he's} had a fever
  default:
    - No, {I haven't|he hasn't} had a fever or chills.
    - No temperature or shivers that I've noticed.
  words: [ fever, feverish, high temperature, chills, shivers, burning up ]

night-sweats:
  name: Night sweats
  noun: night sweats
  askBack: whether {I've|he's} been sweating at night
  default:
    - No, {I haven't|he hasn't} had night sweats.
    - No, {I haven't|he hasn't} been sweating at night.
  parents: [ sweating ]
  words: [ night sweats, sweating at night, sweats at night, drenched ]

sweating:
  name: Sweating
  noun: sweating
  askBack: whether {I've|he's} been sweaty or clammy
  default:
    - No, {I haven't|he hasn't} been sweaty or clammy.
    - No unusual sweating that I've noticed.
  words: [ sweaty, sweating, clammy, sweats ]

weight-change:
  name: Weight change
  askBack: whether {my|his} weight has changed
  default:
    - I haven't noticed any unusual change in {my|his} weight.
    - "{My|His} weight's been about what you'd expect, as far as I know."
  words: [ lost weight, losing weight, weight loss, put on weight, gained weight, weight gain ]

appetite:
  name: Appetite
  askBack: how {my|his} appetite's been
  default:
    - I haven't noticed a change in {my|his} appetite.
    - "{My|His} appetite's much the same as usual."
  words: [ appetite, off my food, off his food, off her food, not hungry ]

fatigue:
  name: Tiredness
  noun: tiredness
  askBack: how {my|his} energy's been
  default:
    - I wouldn't say {I've|he's} been unusually tired.
    - "{My|His} energy's been much the same as usual."
  words: [ tired, exhausted, worn out, no energy, fatigue, run down ]

sleep:
  name: Sleep
  askBack: how {I've|he's} been sleeping
  default:
    - "{My|His} sleep's been much the same as usual."
    - "{I've|He's} been sleeping about as well as ever."
  words: [ sleep, sleeping, insomnia, awake at night ]

thirst:
  name: Thirst
  noun: thirst
  askBack: whether {I've|he's} been more thirsty than usual
  default:
    - No, {I haven't|he hasn't} been especially thirsty.
    - No unusual thirst or dry mouth.
  words: [ thirsty, thirst, dry mouth, parched ]

fluid-intake:
  name: Fluid intake
  askBack: how much fluid {I've|he's} been drinking
  default:
    - I haven't kept track of how much fluid {I've|he's} had.
    - I couldn't say exactly how much fluid {I'm|he's} getting down.
  words: [ fluids, drinking water, glasses of water, sips ]

temperature-intolerance:
  name: Heat or cold intolerance
  askBack: how {I cope|he copes} with heat and cold
  default:
    - Heat and cold don't bother {me|him} more than anyone else.
    - "{I'm not|He isn't} unusually sensitive to hot or cold weather."
  words: [ feel the cold, feel the heat, always cold, always hot, stand the heat ]

lumps:
  name: Lumps and swollen glands
  noun: lumps
  askBack: whether I've noticed any lumps or swollen glands
  default:
    - No, I haven't noticed any lumps or swollen glands.
    - No swollen glands or lumps that I've found.
  words: [ lump, lumps, swollen glands, swollen neck ]

bruising:
  name: Easy bruising or bleeding
  noun: bruising
  askBack: whether {I bruise or bleed|he bruises or bleeds} easily
  default:
    - No, {I don't|he doesn't} bruise or bleed easily.
    - No, I haven't noticed that {I bruise or bleed|he bruises or bleeds} more easily than most.
  words: [ bruise easily, bruises, bruising, bleed easily ]

chest-pain:
  name: Chest pain
  noun: chest pain
  askBack: whether {I've|he's} had any pain in {my|his} chest
  default:
    - No, {I haven't|he hasn't} had any chest pain.
    - No pain or tightness in {my|his} chest.
  words: [ chest pain, pain in my chest, chest hurts, tight chest, chest tightness, chest feels tight ]

palpitations:
  name: Palpitations
  noun: palpitations
  askBack: whether {I've|he's} felt {my|his} heart racing or skipping
  default:
    - No, {I haven't|he hasn't} had any palpitations.
    - No, {I haven't|he hasn't} felt {my|his} heart racing or skipping.
  words: [ palpitations, heart racing, heart pounding, racing heart, fluttering, skipping beats ]

breathlessness:
  name: Breathlessness
  noun: breathlessness
  askBack: whether {I've|he's} been short of breath
  default:
    - No, {I haven't|he hasn't} been short of breath.
    - No, {I haven't|he hasn't} had trouble getting {my|his} breath.
  words: [ short of breath, breathless, out of breath, shortness of breath, trouble breathing, hard to breathe ]

exercise-tolerance:
  name: Exercise tolerance
  askBack: how far {I|he} can walk
  default:
    - I couldn't say exactly how far {I|he} can walk.
    - I haven't really measured how much walking or climbing {I|he} can manage.
  words: [ flight of stairs, flights of stairs, walk far, yards ]
  only: { minAge: 2 }
  otherwise:
    young: "{I'm|He's} too little to be walking any distance."

orthopnoea:
  name: Breathlessness lying flat
  askBack: whether {my|his} breathing changes when {I lie|he lies} flat
  default:
    - Lying flat makes no difference to {my|his} breathing.
    - "{I don't|He doesn't} need propping up to breathe, or wake up gasping."
  parents: [ breathlessness ]
  words: [ pillows, propped up, wake up gasping, breathless lying flat ]

leg-swelling:
  name: Leg swelling
  noun: leg swelling
  askBack: whether {my|his} legs or ankles have been swollen
  default:
    - No, {my|his} legs and ankles haven't been swollen.
    - No swelling in {my|his} legs or feet.
  words: [ swollen ankles, swollen legs, swollen leg, ankles are swollen, ankle swelling, puffy ankles ]

calf-pain:
  name: Calf or leg pain
  noun: leg pain
  askBack: whether {I've|he's} had any pain in {my|his} calves or legs
  default:
    - No, {I haven't|he hasn't} had any pain in {my|his} calves.
    - No calf pain, resting or moving about.
  words: [ calf, calves, leg pain, pain in my leg ]

fainting:
  name: Fainting
  noun: blackouts
  askBack: whether {I've|he's} fainted or blacked out
  default:
    - No, {I haven't|he hasn't} fainted or blacked out.
    - No faints or blackouts.
  words: [ fainted, passed out, blacked out, blackout, lost consciousness, collapsed ]

dizziness:
  name: Dizziness
  noun: dizziness
  askBack: whether {I've|he's} felt dizzy
  default:
    - No, {I haven't|he hasn't} been dizzy or light-headed.
    - No dizziness or spinning feeling.
  words: [ dizzy, dizziness, light-headed, lightheaded, room spinning, vertigo ]

cough:
  name: Cough
  noun: cough
  askBack: whether {I've|he's} had a cough
  default:
    - No, {I haven't|he hasn't} had a cough.
    - No, {I haven't|he hasn't} been coughing.
  words: [ cough, coughing, coughed, coughs ]

sputum:
  name: Phlegm
  noun: phlegm
  askBack: whether {I've|he's} been bringing up any phlegm
  default:
    - "{I haven't|He hasn't} been bringing up any phlegm."
    - There's been no phlegm coming up.
  parents: [ cough ]
  words: [ phlegm, sputum, dry cough, chesty cough ]

haemoptysis:
  name: Coughing up blood
  askBack: whether {I've|he's} coughed up any blood
  default:
    - No, {I haven't|he hasn't} coughed up any blood.
    - No, there's been no coughing up blood.
  parents: [ cough ]
  words: [ coughed up blood, coughing up blood, blood in my phlegm, haemoptysis ]

wheeze:
  name: Wheeze or noisy breathing
  noun: wheezing
  askBack: whether {my|his} breathing's been wheezy or noisy
  default:
    - No, {I haven't|he hasn't} been wheezy.
    - No wheezing or noisy breathing.
  words: [ wheeze, wheezy, wheezing, noisy breathing, stridor ]

snoring:
  name: Snoring
  noun: snoring
  askBack: whether {I snore|he snores}
  default:
    - No, {I don't|he doesn't} snore, as far as I know.
    - No snoring or stopping breathing at night that I know of.
  words: [ snore, snores, snoring, stop breathing ]

colour-change:
  name: Turning blue or pale
  askBack: whether {I've|he's} turned blue or pale
  default:
    - No, {I haven't|he hasn't} gone blue or pale.
    - No, I haven't noticed {myself|him} looking pale or blue.
  words: [ turned blue, went blue, blue lips, looking pale, gone pale, went pale ]

sore-throat:
  name: Sore throat
  noun: sore throat
  askBack: whether {I've|he's} had a sore throat
  default:
    - No, {I haven't|he hasn't} had a sore throat.
    - No, {my|his} throat hasn't been sore.
  words: [ sore throat, throat hurts, throat is sore, tonsils ]

runny-nose:
  name: Runny or blocked nose
  noun: runny nose
  askBack: whether {I've|he's} had a runny or blocked nose
  default:
    - No, {my|his} nose hasn't been runny or blocked.
    - No sniffles, sneezing or blocked nose.
  words: [ runny nose, blocked nose, stuffy nose, sneezing, sniffles ]

nosebleed:
  name: Nosebleeds
  noun: nosebleeds
  askBack: whether {I've|he's} had any nosebleeds
  default:
    - No, {I haven't|he hasn't} had any nosebleeds.
    - No bleeding from {my|his} nose.
  words: [ nosebleed, nosebleeds, nose bleed, bloody nose ]

smell-taste:
  name: Smell and taste
  askBack: whether {my|his} sense of smell or taste has changed
  default:
    - I haven't noticed a change in {my|his} sense of smell or taste.
    - Things seem to smell and taste the same as ever.
  words: [ sense of smell, sense of taste, can't smell, can't taste, funny taste ]

facial-pain:
  name: Facial or sinus pain
  noun: face pain
  askBack: whether {I've|he's} had any pain in {my|his} face or sinuses
  default:
    - No, {I haven't|he hasn't} had any pain in {my|his} face or sinuses.
    - No pain or pressure in {my|his} face.
  words: [ sinus, sinuses, face hurts, facial pain, pain in my face ]

facial-swelling:
  name: Swollen face, lips or tongue
  noun: face swelling
  askBack: whether {my|his} face, lips or tongue have been swollen
  default:
    - No, {my|his} face, lips and tongue haven't been swollen.
    - No swelling of {my|his} face, lips or tongue.
  words: [ swollen face, swollen lips, swollen tongue, puffy face, lips swelled ]

ear-pain:
  name: Earache or discharge
  noun: earache
  askBack: whether {I've|he's} had earache or anything coming from {my|his} ears
  default:
    - No, {I haven't|he hasn't} had any earache or runny ears.
    - No pain, pressure or discharge in {my|his} ears.
  words: [ earache, ear pain, ear hurts, sore ear, runny ear ]

hearing:
  name: Hearing
  noun: hearing trouble
  askBack: whether {my|his} hearing has changed
  default:
    - "{My|His} hearing's the same as usual."
    - I haven't noticed any change in {my|his} hearing.
  words: [ hearing loss, deaf, muffled, can't hear, hard of hearing ]

tinnitus:
  name: Ringing in the ears
  noun: ringing in the ears
  askBack: whether {I've|he's} had any ringing in {my|his} ears
  default:
    - No, {I haven't|he hasn't} had any ringing in {my|his} ears.
    - No ringing or buzzing in {my|his} ears.
  words: [ ringing, buzzing, tinnitus ]

voice-change:
  name: Voice change
  noun: voice change
  askBack: whether {my|his} voice has changed
  default:
    - "{My|His} voice sounds the same as usual."
    - "{My|His} voice hasn't been hoarse or any different."
  words: [ hoarse, croaky, husky, lost my voice ]

mouth:
  name: Mouth, teeth and gums
  askBack: whether {I've|he's} had any ulcers, or tooth or gum trouble
  default:
    - No, {I haven't|he hasn't} had mouth ulcers, or any tooth or gum trouble.
    - No sores in {my|his} mouth, and no tooth or gum problems.
  words: [ mouth ulcers, mouth ulcer, toothache, gums, sore mouth ]

vision:
  name: Vision
  noun: eyesight trouble
  askBack: whether {my|his} eyesight has changed
  default:
    - "{My|His} eyesight's the same as usual."
    - I haven't noticed any change in {my|his} vision.
  words: [ blurred, blurry, eyesight, vision, can't see ]

double-vision:
  name: Double vision
  noun: double vision
  askBack: whether {I've|he's} been seeing double
  default:
    - No, {I haven't|he hasn't} had any double vision.
    - No, {I haven't|he hasn't} been seeing double.
  parents: [ vision ]
  words: [ double vision, seeing double, see double ]

visual-phenomena:
  name: Flashes, floaters and aura
  askBack: whether {I've|he's} seen any flashes, floaters or zigzags
  default:
    - No, {I haven't|he hasn't} seen any flashes, floaters or zigzags.
    - No flashing lights, haloes or odd shapes in front of {my|his} eyes.
  parents: [ vision ]
  words: [ flashing lights, flashes of light, floaters, zigzags, haloes, aura ]

eye-pain:
  name: Eye pain
  noun: eye pain
  askBack: whether {I've|he's} had any pain in {my|his} eyes
  default:
    - No, {I haven't|he hasn't} had any pain in {my|his} eyes.
    - No, {my|his} eyes haven't been painful.
  words: [ eye pain, eye hurts, eyes hurt, painful eye, pain in my eye ]

red-eye:
  name: Red or irritated eyes
  noun: eye redness
  askBack: whether {my|his} eyes have been red or irritated
  default:
    - No, {my|his} eyes haven't been red, dry or watery.
    - No redness, itching or stickiness in {my|his} eyes.
  words: [ red eye, red eyes, bloodshot, watery eyes, sticky eyes, itchy eyes ]

photophobia:
  name: Sensitivity to light or sound
  askBack: whether light or noise bothers {me|him}
  default:
    - No, light and noise don't bother {me|him}.
    - No, {I'm not|he isn't} especially sensitive to light or sound.
  words: [ light hurts, bright light, bright lights, sensitive to light, sensitive to noise, photophobia ]

abdominal-pain:
  name: Abdominal pain
  noun: tummy pain
  askBack: whether {I've|he's} had any pain in {my|his} tummy
  default:
    - No, {I haven't|he hasn't} had any tummy pain.
    - No pain in {my|his} tummy, high up or low down.
  words: [ tummy pain, stomach pain, tummy ache, stomach ache, belly pain, abdominal pain ]

nausea-vomiting:
  name: Nausea and vomiting
  noun: sickness
  askBack: whether {I've|he's} felt sick or vomited
  default:
    - No, {I haven't|he hasn't} felt sick or been sick.
    - No nausea or vomiting.
  words: [ nausea, feel sick, been sick, vomiting, vomited, throwing up ]

vomit-content:
  name: What the vomit looks like
  askBack: whether {I've|he's} brought anything up, and what it looked like
  default:
    - I haven't noticed {myself|him} bringing up bile or anything green.
    - There's been no bile or green vomit that I've seen.
  parents: [ nausea-vomiting ]
  words: [ bile, green vomit, undigested food, yellow vomit ]

haematemesis:
  name: Vomiting blood
  askBack: whether {I've|he's} vomited any blood
  default:
    - No, {I haven't|he hasn't} vomited any blood.
    - No, {I haven't|he hasn't} thrown up blood or anything like coffee grounds.
  parents: [ nausea-vomiting ]
  words: [ vomited blood, vomiting blood, coffee grounds, blood in my vomit, threw up blood ]

heartburn:
  name: Heartburn
  noun: heartburn
  askBack: whether {I've|he's} had heartburn or indigestion
  default:
    - No, {I haven't|he hasn't} had heartburn or indigestion.
    - No indigestion or acid coming up.
  words: [ heartburn, indigestion, reflux, acid coming up ]

swallowing:
  name: Swallowing
  noun: trouble swallowing
  askBack: whether {I've|he's} had any trouble swallowing
  default:
    - "{My|His} swallowing's been fine."
    - "{I haven't|He hasn't} had any trouble or pain swallowing."
  words: [ swallow, swallowing, food sticks, drooling ]

bloating:
  name: Bloating
  noun: bloating
  askBack: whether {my|his} tummy's been bloated
  default:
    - No, {I haven't|he hasn't} been bloated.
    - No, {my|his} tummy hasn't been bloated or puffed up.
  words: [ bloated, bloating, swollen tummy, swollen belly ]

bowel-habit:
  name: Bowel habit
  noun: bowel trouble
  askBack: how {my|his} bowels have been
  default:
    - "{My|His} bowels have been the same as usual."
    - I haven't noticed any change in {my|his} bowels.
  words: [ bowels, bowel movements, bowel habit, passing wind ]

diarrhoea:
  name: Diarrhoea
  noun: diarrhoea
  askBack: whether {I've|he's} had diarrhoea
  default:
    - No, {I haven't|he hasn't} had diarrhoea.
    - No loose or watery poo.
  parents: [ bowel-habit ]
  words: [ diarrhoea, diarrhea, loose stools, runny poo, the runs ]

constipation:
  name: Constipation
  noun: constipation
  askBack: whether {I've|he's} been constipated
  default:
    - No, {I haven't|he hasn't} been constipated.
    - No constipation that I've noticed.
  parents: [ bowel-habit ]
  words: [ constipated, constipation, hard stools, hard poo ]

stool-appearance:
  name: Stool appearance
  askBack: what {my|his} poo looks like
  default:
    - I haven't noticed {my|his} poo looking pale, greasy or slimy.
    - "{My|His} poo hasn't been pale or oily, or had slime in it."
  parents: [ bowel-habit ]
  words: [ pale stools, pale poo, greasy stools, hard to flush, slimy ]

blood-in-stool:
  name: Blood in the stool
  noun: blood in the poo
  askBack: whether there's been any blood in {my|his} poo, or it's been black
  default:
    - No, I haven't seen any blood in {my|his} poo, and it hasn't been black.
    - No bleeding from {my|his} back passage, and no black poo.
  parents: [ bowel-habit, stool-appearance ]
  words: [ blood in my poo, blood in my stool, black stools, black poo, tarry, rectal bleeding ]

jaundice:
  name: Jaundice
  noun: yellowness
  askBack: whether {my|his} skin or eyes have looked yellow
  default:
    - No, {my|his} skin and eyes haven't looked yellow.
    - No yellowing of {my|his} eyes or skin.
  words: [ jaundice, jaundiced, yellow skin, yellow eyes, gone yellow ]

urinary:
  name: Urinary symptoms
  noun: waterworks trouble
  askBack: how {my|his} waterworks have been
  default:
    - "{My|His} waterworks have been the same as usual."
    - I haven't noticed anything different about {my|his} weeing.
  words: [ waterworks, urine, weeing, peeing, passing water ]

dysuria:
  name: Pain on passing urine
  noun: stinging when weeing
  askBack: whether it hurts when {I wee|he wees}
  default:
    - No, it doesn't hurt when {I wee|he wees}.
    - No burning or stinging when {I pass|he passes} urine.
  parents: [ urinary ]
  words: [ burns when I wee, stings when I wee, hurts to wee, burns when I pee, hurts to pee, dysuria ]

urinary-frequency:
  name: Urinary frequency and urgency
  askBack: how often {I need|he needs} to wee
  default:
    - "{I'm not|He isn't} weeing any more often or more urgently than usual."
    - "{I haven't|He hasn't} needed to wee more than usual, day or night."
  parents: [ urinary ]
  words: [ weeing more, peeing more, wee more often, pee more often, up at night to wee, urgency ]

haematuria:
  name: Blood in the urine
  noun: blood in the wee
  askBack: whether there's been any blood in {my|his} wee
  default:
    - No, I haven't seen any blood in {my|his} wee.
    - No blood in {my|his} urine that I've noticed.
  parents: [ urinary, urine-appearance ]
  words: [ blood in my urine, blood in my wee, blood in my pee, red urine, haematuria ]

urine-appearance:
  name: Urine appearance
  askBack: how {my|his} wee looks or smells
  default:
    - "{My|His} wee looks and smells the same as usual."
    - I haven't noticed anything odd about the look or smell of {my|his} urine.
  parents: [ urinary ]
  words: [ dark urine, cloudy urine, smelly urine, dark wee, smelly wee, frothy ]

urine-flow:
  name: Urine flow and output
  askBack: how easily {my|his} wee comes, and how much
  default:
    - "{My|His} wee comes out as easily as ever, and there's no less of it."
    - I haven't noticed any trouble with the flow, or that {I'm|he's} weeing less.
  parents: [ urinary ]
  words: [ weak stream, dribbling, can't wee, can't pee, weeing less, can't pass urine ]

incontinence:
  name: Incontinence
  noun: leaking
  askBack: whether {I've|he's} lost control of {my|his} bladder or bowels
  default:
    - No, {I haven't|he hasn't} lost control of {my|his} bladder or bowels.
    - No leaks or accidents, bladder or bowels.
  parents: [ urinary ]
  words: [ incontinence, incontinent, wet myself, soiled myself, leaking urine ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too young to have much control over that yet."

flank-pain:
  name: Flank pain
  noun: pain in the side
  askBack: whether {I've|he's} had any pain in {my|his} sides, around the kidneys
  default:
    - No, {I haven't|he hasn't} had any pain around {my|his} kidneys.
    - No pain in {my|his} sides, where the kidneys are.
  words: [ flank, loin, kidney pain, pain in my side ]

testicular:
  name: Testicular symptoms
  noun: testicle trouble
  askBack: whether {I've|he's} had any pain or swelling in the testicles
  default:
    - No, {I haven't|he hasn't} had any pain or swelling in {my|his} testicles.
    - No lumps, swelling or pain in {my|his} testicles.
  words: [ testicle, testicles, scrotum ]
  only: { sex: male }
  otherwise:
    sex: "{I don't|He doesn't} have testicles, so that doesn't apply."

genital-symptoms:
  name: Genital discharge, sores or itch
  askBack: whether {I've|he's} had any discharge, sores or itching down below
  default:
    - No, {I haven't|he hasn't} had any unusual discharge, sores or itching down below.
    - No sores, itching or odd discharge from {my|his} private parts.
  words: [ vaginal discharge, discharge from my penis, discharge down below, genital sores, itchy down below ]

sexual-function:
  name: Sexual function
  askBack: whether {I've|he's} had any problems with sex
  default:
    - No sexual problems that I'm aware of.
    - There's no trouble with sex or sex drive that I know of.
  words: [ sex drive, libido, erection, erections, pain during sex ]
  only: { minAge: 14 }
  otherwise:
    young: "{I'm|He's} too young for that to apply."

sexual-history:
  name: Sexual history
  askBack: whether {I'm|he's} sexually active
  default:
    - "{I'd rather not go into my sex life, if that's all right|I couldn't tell you about his sex life}."
    - "{My sex life is something I'd prefer to keep private|His sex life isn't something I can speak for}."
  words: [ sexually active, sexual partner, sexual partners, unprotected sex, condoms ]
  only: { minAge: 13 }
  otherwise:
    young: "{I'm|He's} only a child, so that doesn't apply."

sti-history:
  name: Sexually transmitted infections
  askBack: whether {I've|he's} ever had a sexually transmitted infection, or a test for one
  default:
    - No sexually transmitted infections that I know of.
    - As far as I know, {I've|he's} never had a sexually transmitted infection.
  words: [ sexually transmitted, STI, chlamydia, gonorrhoea, syphilis ]
  only: { minAge: 13 }
  otherwise:
    young: "{I'm|He's} only a child, so that's never come up."

contraception:
  name: Contraception and HRT
  askBack: whether {I use|he uses} contraception or hormone treatment
  default:
    - "{I'm not|He isn't} on any contraception or hormone replacement."
    - There's no contraception or hormone replacement that {I'm|he's} on.
  words: [ contraception, the pill, coil, birth control, HRT ]
  only: { minAge: 12 }
  otherwise:
    young: "{I'm|He's} too young to need anything like that."

last-period:
  name: Last period
  askBack: when {my|his} last period was
  default:
    - I couldn't tell you the date of {my|his} last period.
    - I'm not sure exactly when {my|his} last period was.
  words: [ last period, missed period, missed a period, period is late ]
  only: { sex: female, minAge: 10, maxAge: 57 }
  otherwise:
    sex: "{I'm|He's} male, so {I don't|he doesn't} have periods."
    young: "{I'm|He's} too young to have started periods."
    old: "{My|His} periods stopped years ago."

periods:
  name: Periods
  askBack: what {my|his} periods are like
  default:
    - I couldn't tell you much about {my|his} periods. I don't keep track.
    - I haven't really kept track of what {my|his} periods are like.
  words: [ periods, menopause, period pain, menstrual ]
  only: { sex: female, minAge: 10, maxAge: 57 }
  otherwise:
    sex: "{I'm|He's} male, so periods don't come into it."
    young: "{I'm not|He isn't} old enough for periods yet."
    old: "{I've|He's} been through the menopause, so {I don't|he doesn't} have periods now."

vaginal-bleeding:
  name: Abnormal vaginal bleeding
  noun: unusual bleeding
  askBack: whether {I've|he's} had any unexpected vaginal bleeding
  default:
    - No, {I haven't|he hasn't} had any unexpected vaginal bleeding.
    - No unusual bleeding or spotting from the vagina.
  words: [ vaginal bleeding, spotting, bleeding between periods, bleeding after sex, bleeding down below ]
  only: { sex: female }
  otherwise:
    sex: "{I'm|He's} male, so that sort of bleeding doesn't apply."

pregnancy:
  name: Pregnancy
  askBack: whether {I|he} could be pregnant
  default:
    - "{I'm not|He isn't} pregnant, as far as I know."
    - I don't think {I'm|he's} pregnant.
  words: [ pregnant, pregnancy, expecting a baby ]
  only: { sex: female, minAge: 11, maxAge: 55 }
  otherwise:
    sex: "{I'm|He's} male, so {I|he} can't be pregnant."
    young: "{I'm|He's} only a child, so {I|he} couldn't be pregnant."
    old: "{I'm|He's} past the age for getting pregnant."

obstetric-history:
  name: Past pregnancies
  askBack: whether {I've|he's} been pregnant in the past
  default:
    - I can't think of anything to tell you about past pregnancies.
    - Nothing comes to mind about any earlier pregnancies.
  words: [ miscarriage, miscarriages, gave birth, caesarean, pregnancies ]
  only: { sex: female, minAge: 12 }
  otherwise:
    sex: "{I'm|He's} male, so {I've|he's} never been pregnant."
    young: "{I'm|He's} only a child, so {I've|he's} never been pregnant."

fetal-movements:
  name: Baby's movements
  askBack: whether {I've|he's} felt a baby moving
  default:
    - I couldn't say for sure about the baby's movements.
    - I haven't really kept track of the baby moving.
  words: [ baby moving, baby's movements, baby kicking, kicks ]
  only: { sex: female, minAge: 11, maxAge: 55, pregnant: true }
  otherwise:
    sex: "{I'm|He's} male, so there's no baby to feel moving."
    young: "{I'm|He's} only a child, so there's no baby to feel moving."
    old: "{I'm|He's} past the age for carrying a baby."
    notPregnant: There's no baby to feel moving, as far as I know.

breast:
  name: Breast symptoms
  askBack: whether {I've|he's} had any breast changes
  default:
    - No, I haven't noticed any breast lumps, pain or discharge.
    - No breast or nipple changes that I know of.
  words: [ breast, breasts, nipple, nipples ]

headache:
  name: Headache
  noun: headache
  askBack: whether {I've|he's} had a headache
  default:
    - No, {I haven't|he hasn't} had any headaches.
    - No, {my|his} head hasn't been aching.
  words: [ headache, headaches, head hurts, migraine, pain in my head ]

neck-stiffness:
  name: Neck stiffness or pain
  noun: neck stiffness
  askBack: whether {my|his} neck's been stiff or painful
  default:
    - No, {my|his} neck hasn't been stiff or painful.
    - No stiffness or pain in {my|his} neck.
  words: [ stiff neck, neck pain, neck is stiff, neck hurts, sore neck ]

weakness:
  name: Limb or facial weakness
  noun: weakness
  askBack: whether {I've|he's} had any weakness in {my|his} arms, legs or face
  default:
    - No, {I haven't|he hasn't} had any weakness in {my|his} arms, legs or face.
    - No loss of strength in {my|his} limbs, and no drooping of {my|his} face.
  words: [ weakness, weak arm, weak leg, drooping, drooped, paralysed ]

numbness:
  name: Numbness or tingling
  noun: numbness
  askBack: whether {I've|he's} had any numbness or tingling
  default:
    - No, {I haven't|he hasn't} had any numbness or tingling.
    - No numbness or pins and needles.
  words: [ numb, numbness, tingling, pins and needles ]

saddle-numbness:
  name: Saddle numbness
  askBack: whether {I've|he's} been numb around {my|his} bottom or between {my|his} legs
  default:
    - No, {I haven't|he hasn't} been numb around {my|his} bottom or between {my|his} legs.
    - No numbness around {my|his} back passage or private parts.
  parents: [ numbness ]
  words: [ numb between my legs, numb bottom, numb down below, numb when I wipe, saddle ]

speech:
  name: Speech
  noun: speech trouble
  askBack: whether {I've|he's} had any trouble speaking
  default:
    - "{My|His} speech has been the same as usual."
    - There's been no slurring or new trouble getting words out.
  words: [ slurred, slurring, finding words, words out, speech ]

seizure:
  name: Seizures
  noun: fits
  askBack: whether {I've|he's} had a fit or seizure
  default:
    - No, {I haven't|he hasn't} had a fit or seizure.
    - No fits, jerking or tongue biting.
  words: [ seizure, seizures, had a fit, convulsion, jerking, bit my tongue ]

confusion:
  name: Confusion or drowsiness
  noun: confusion
  askBack: whether {I've|he's} been confused or drowsy
  default:
    - No, {I haven't|he hasn't} been confused or drowsy.
    - No, {I haven't|he hasn't} been muddled or hard to rouse.
  words: [ confused, confusion, drowsy, disorientated, hard to wake ]

memory:
  name: Memory
  noun: memory trouble
  askBack: how {my|his} memory's been
  default:
    - "{My|His} memory's the same as usual."
    - I haven't noticed any change in {my|his} memory.
  words: [ memory, forgetful, forgetting things ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too little for me to judge {my|his} memory."

balance:
  name: Balance and walking
  noun: unsteadiness
  askBack: whether {I've|he's} been unsteady
  default:
    - "{I haven't|He hasn't} been any more unsteady or clumsy than usual."
    - I haven't noticed a change in {my|his} balance or coordination.
  words: [ unsteady, balance, wobbly, clumsy, staggering ]

tremor:
  name: Tremor
  noun: shaking
  askBack: whether {I've|he's} had a tremor or shaky hands
  default:
    - No, {I don't|he doesn't} have a tremor.
    - No, {my|his} hands haven't been shaky.
  words: [ tremor, shaky hands, hands shake, trembling ]

jaw-scalp:
  name: Jaw pain on chewing and scalp tenderness
  askBack: whether {my|his} jaw hurts on chewing or {my|his} scalp is tender
  default:
    - No, {my|his} scalp isn't tender, and chewing doesn't hurt {my|his} jaw.
    - No jaw ache from chewing, and no tenderness of {my|his} scalp or temples.
  words: [ tender scalp, scalp is tender, jaw aches, hurts to chew, tender temples ]

joint-pain:
  name: Joint pain
  noun: joint pain
  askBack: whether {I've|he's} had any pain in {my|his} joints
  default:
    - No, {my|his} joints haven't been aching in general.
    - No joint pains to speak of.
  words: [ joint pain, joint pains, joints ache, aching joints, sore joints ]

local-swelling:
  name: Local swelling or redness
  noun: swelling
  askBack: whether a joint or sore spot has been swollen, red or hot
  default:
    - No, I haven't noticed a joint or sore spot looking swollen or red.
    - No hot, swollen or misshapen joints that I've seen.
  words: [ swollen joint, swollen joints, swollen knee, red and hot, hot to touch, red and swollen ]

stiffness:
  name: Joint stiffness
  noun: stiffness
  askBack: whether {my|his} joints have been stiff
  default:
    - No, {my|his} joints haven't been stiff.
    - No stiff joints, in the morning or later on.
  words: [ stiff joints, morning stiffness, stiff in the morning, joints are stiff ]

muscle-aches:
  name: Muscle aches
  noun: muscle aches
  askBack: whether {my|his} muscles have been aching
  default:
    - No, {I haven't|he hasn't} had aching muscles.
    - No muscle aches or muscle cramps.
  words: [ muscle aches, aching muscles, body aches, aching all over, muscle cramps ]

back-pain:
  name: Back pain
  noun: back pain
  askBack: whether {I've|he's} had any back pain
  default:
    - No, {I haven't|he hasn't} had any back pain.
    - No, {my|his} back hasn't been hurting.
  words: [ back pain, backache, back hurts, pain in my back, sore back ]

movement:
  name: Movement and weight-bearing
  askBack: whether {I|he} can move it and use it
  default:
    - I haven't noticed any particular part that {I|he} can't move or use.
    - I can't think of a part of {me|him} that won't move or take weight as usual.
  words: [ can't move, bear weight, put weight on, can't bend, limping ]

joint-mechanics:
  name: Locking or giving way
  askBack: whether a joint has locked, clicked or given way
  default:
    - No, none of {my|his} joints have locked, clicked or given way.
    - No locking, popping or giving way.
  words: [ locking, gives way, gave way, clicking, a pop ]

injury:
  name: Injury
  askBack: whether {I've|he's} had an injury or a fall
  default:
    - No, {I haven't|he hasn't} had any injuries or falls.
    - No knocks, falls or injuries that I can think of.
  words: [ injury, injured, had a fall, fell over, hit my head, twisted ]

rash:
  name: Rash or skin change
  noun: rash
  askBack: whether {I've|he's} had a rash or any skin changes
  default:
    - No, {I haven't|he hasn't} had a rash.
    - No rashes, sores or changing moles that I've seen.
  words: [ rash, spots, blisters, hives, mole, blotches ]

itch:
  name: Itching
  noun: itching
  askBack: whether {I've|he's} been itchy
  default:
    - No, {my|his} skin hasn't been itchy.
    - No itchy skin.
  words: [ itch, itchy, itching, scratching ]

hair-nails:
  name: Hair and nails
  askBack: whether {my|his} hair or nails have changed
  default:
    - I haven't noticed any change in {my|his} hair or nails.
    - "{My|His} hair and nails are the same as usual."
  words: [ hair loss, hair falling out, thinning hair, brittle nails, nails ]

bites:
  name: Bites
  askBack: whether {I've|he's} been bitten by anything
  default:
    - No, {I haven't|he hasn't} been bitten by anything that I know of.
    - No insect, tick or animal bites that I've noticed.
  words: [ bitten, insect bite, tick bite, mosquito bites, dog bite ]

new-products:
  name: New soaps or products
  askBack: whether {I've|he's} used any new soaps or products
  default:
    - No, {I haven't|he hasn't} used any new soaps or products.
    - No new toiletries, washing powder or clothes.
  words: [ new soap, washing powder, detergent, cosmetics, new shampoo ]

mood:
  name: Mood
  noun: low mood
  askBack: how {my|his} mood's been
  default:
    - I wouldn't say {I've|he's} been low in mood.
    - "{I haven't|He hasn't} been down or depressed."
  words: [ depressed, low mood, feeling down, feeling low, tearful, hopeless ]

enjoyment:
  name: Loss of enjoyment
  askBack: whether {I still enjoy|he still enjoys} things
  default:
    - "{I haven't|He hasn't} lost interest in things."
    - "{I still take|He still takes} pleasure in the usual things."
  words: [ lost interest, no interest, don't enjoy, no pleasure ]

anxiety:
  name: Anxiety
  noun: anxiety
  askBack: whether {I've|he's} had trouble with anxiety or panic
  default:
    - I wouldn't say anxiety's been a problem in general.
    - No panic attacks or ongoing trouble with anxiety.
  words: [ anxiety, panic attack, panic attacks, on edge ]

stress:
  name: Stress
  askBack: whether {I've|he's} been under any stress
  default:
    - I can't think of any particular stress lately.
    - No big stresses or upsets come to mind.
  words: [ stress, stressed, stressful, under pressure ]

concentration:
  name: Concentration
  askBack: how {my|his} concentration's been
  default:
    - "{My|His} concentration's the same as usual."
    - "{I haven't|He hasn't} had any new trouble concentrating."
  words: [ concentrate, concentrating, concentration, can't focus ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too little for me to judge {my|his} concentration."

self-harm:
  name: Suicide and self-harm
  askBack: whether {I've|he's} had thoughts of harming {myself|himself}
  default:
    - No, {I haven't thought of harming myself or ending my life|he's never spoken of harming himself or ending his life}.
    - No self-harm, and no {thoughts|talk} of suicide.
  words: [ suicide, suicidal, kill myself, end my life, self-harm, harming myself ]
  only: { minAge: 6 }
  otherwise:
    young: "{I'm|He's} too young to understand anything like that."

harm-to-others:
  name: Thoughts of harming others
  askBack: whether {I've|he's} had thoughts of harming anyone else
  default:
    - No, {I haven't thought|he's never spoken} of harming anyone else.
    - No, {I don't|he doesn't} want to hurt anyone else.
  words: [ hurt someone, harm someone, harming others, hurting other people ]
  only: { minAge: 6 }
  otherwise:
    young: "{I'm|He's} too young to think of anything like that."

psychosis:
  name: Hallucinations and unusual beliefs
  askBack: whether {I've|he's} seen, heard or believed things that others don't
  default:
    - No, {I haven't|he hasn't} been seeing or hearing things, or having strange ideas.
    - No voices, visions or feeling that people are out to get {me|him}.
  words: [ hearing voices, seeing things, hallucinations, paranoid, being watched ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too little to tell anyone about a thing like that."

elevated-mood:
  name: Elevated mood
  askBack: whether {I've|he's} had spells of feeling unusually high
  default:
    - No, {I haven't|he hasn't} had spells of feeling unusually high.
    - No big highs, racing thoughts or reckless spells.
  words: [ manic, racing thoughts, on top of the world, spending sprees, elated ]
  only: { minAge: 6 }
  otherwise:
    young: "{I'm|He's} too young for that sort of thing."

eating-behaviour:
  name: Disordered eating
  askBack: whether {I restrict my eating, binge or purge|he restricts his eating, binges or purges}
  default:
    - No, {I don't|he doesn't} starve {myself|himself}, binge or make {myself|himself} sick.
    - No, {I'm not|he isn't} preoccupied with dieting or how {my|his} body looks.
  words: [ binge, bingeing, make myself sick, starve myself, counting calories ]
  only: { minAge: 6 }
  otherwise:
    young: "{I'm|He's} too young to think about dieting or how {I look|he looks}."

medical-history:
  name: Past medical history
  askBack: whether {I've|he's} had any medical conditions
  default:
    - No particular medical condition comes to mind.
    - I can't think of a particular condition to tell you about.
  words: [ medical condition, medical conditions, medical problems, diagnosed with ]

heart-history:
  name: Past heart disease or stroke
  askBack: whether {I've|he's} ever had heart trouble or a stroke
  default:
    - No, {I've|he's} never been diagnosed with heart trouble or a stroke.
    - No past heart problems or strokes that I know of.
  words: [ heart attack, angina, heart disease, heart trouble, stroke, stent ]

blood-pressure:
  name: High blood pressure
  askBack: whether {I've|he's} ever had high blood pressure
  default:
    - "{I've|He's} never been diagnosed with high blood pressure."
    - Nobody's ever said that {my|his} blood pressure is high.
  words: [ blood pressure, hypertension ]

cholesterol:
  name: Cholesterol
  askBack: whether {I've|he's} ever had high cholesterol
  default:
    - "{I've|He's} never been diagnosed with high cholesterol."
    - Nobody's ever said that {my|his} cholesterol is high.
  words: [ cholesterol, statin, statins ]

diabetes:
  name: Diabetes
  askBack: whether {I have|he has} diabetes
  default:
    - No, {I've|he's} never been diagnosed with diabetes.
    - No, nobody's ever said {I'm|he's} diabetic.
  words: [ diabetes, diabetic, insulin, blood sugar ]

lung-history:
  name: Asthma and lung disease
  askBack: whether {I have|he has} asthma or any lung condition
  default:
    - No, {I've|he's} never been diagnosed with asthma or a lung condition.
    - No asthma or long-term lung trouble that I know of.
  words: [ asthma, asthmatic, COPD, emphysema, lung disease ]

atopy:
  name: Eczema and hay fever
  askBack: whether {I get|he gets} eczema or hay fever
  default:
    - No, {I don't|he doesn't} get eczema or hay fever.
    - No hay fever or eczema.
  words: [ eczema, hay fever, hayfever, seasonal allergies ]

clot-history:
  name: Past blood clots
  askBack: whether {I've|he's} ever had a blood clot
  default:
    - No, {I've|he's} never been diagnosed with a blood clot.
    - No past blood clots that I know of.
  words: [ blood clot, blood clots, DVT, thrombosis, embolism ]

cancer-history:
  name: Past cancer
  askBack: whether {I've|he's} ever had cancer
  default:
    - No, {I've|he's} never been diagnosed with cancer.
    - No, {I've|he's} never been found to have any sort of cancer.
  words: [ cancer, tumour, chemotherapy, radiotherapy ]

mental-health-history:
  name: Past mental illness
  askBack: whether {I've|he's} had mental health problems in the past
  default:
    - No, {I've|he's} never been diagnosed with a mental health problem.
    - No past mental illness, or treatment for one.
  words: [ depression, mental illness, psychiatrist, antidepressants, counselling ]

surgery:
  name: Past operations
  askBack: whether {I've|he's} had any operations
  default:
    - No, {I haven't|he hasn't} had any operations.
    - No surgery that I can think of.
  words: [ operation, operations, surgery, operated on ]

admissions:
  name: Hospital stays
  askBack: whether {I've|he's} had to go into hospital before
  default:
    - No past hospital stays come to mind.
    - I can't think of any earlier hospital stays or emergency visits.
  words: [ admitted, hospital stay, stayed in hospital, intensive care, hospitalised ]

recent-illness:
  name: Recent illness
  askBack: whether {I've|he's} had a cold or other illness lately
  default:
    - No, {I haven't|he hasn't} had any colds or bugs in the run-up to this.
    - No recent infections before this that I know of.
  words: [ had a cold, had the flu, tummy bug, had a virus, recent infection ]

previous-care:
  name: Earlier visits and tests
  askBack: whether {I've|he's} seen anyone or had any tests already
  default:
    - I can't think of any earlier appointments or tests to tell you about.
    - No earlier visits, tests or scans come to mind.
  words: [ saw my GP, saw a doctor, had a scan, had blood tests, screening ]

immunisation:
  name: Vaccinations
  askBack: which vaccinations {I've|he's} had
  default:
    - I'd have to check which vaccinations {I've|he's} had.
    - I couldn't tell you offhand whether {my|his} jabs are up to date.
  words: [ vaccinations, vaccinated, vaccine, jabs, immunisations ]

medication:
  name: Regular medicines
  askBack: whether {I take|he takes} any regular medicines
  default:
    - "{I don't|He doesn't} take any regular medicines."
    - "{I'm not|He isn't} on anything regular from the doctor."
  words: [ medication, prescription, prescribed, tablets, inhaler ]

supplements:
  name: Over-the-counter and herbal remedies
  askBack: whether {I take|he takes} anything herbal or over the counter
  default:
    - No, {I don't|he doesn't} take vitamins, herbal remedies or supplements.
    - No supplements or herbal things from the chemist.
  words: [ vitamins, supplements, herbal, over the counter ]

medication-changes:
  name: Medicine changes
  askBack: whether {I've|he's} started, stopped or changed any medicines
  default:
    - No, {I haven't|he hasn't} had any medicines started, stopped or changed lately.
    - No recent changes as far as prescriptions go.
  words: [ new tablets, new medication, changed my tablets, stopped taking, started taking ]

adherence:
  name: Taking medicines as prescribed
  askBack: whether {I take|he takes} medicines as they're prescribed
  default:
    - If {I'm|he's} prescribed something, {I try|he tries} to take it as directed.
    - I can't think of any prescribed doses {I've|he's} missed.
  words: [ missed doses, miss a dose, forget to take, skip my tablets, ran out of ]

blood-thinners:
  name: Blood thinners
  askBack: whether {I take|he takes} blood thinners
  default:
    - No, {I'm not|he isn't} on blood thinners.
    - No, {I don't|he doesn't} take anything to thin {my|his} blood.
  words: [ blood thinners, blood thinner, warfarin, apixaban, clopidogrel, aspirin ]

anti-inflammatories:
  name: Anti-inflammatories
  askBack: whether {I take|he takes} ibuprofen or anything like it
  default:
    - No, {I haven't|he hasn't} been taking ibuprofen or anything like it.
    - No anti-inflammatory painkillers.
  words: [ ibuprofen, naproxen, diclofenac, Nurofen, anti-inflammatories ]

steroids:
  name: Steroids and immune suppression
  askBack: whether {I take|he takes} steroids or {have|has} a weak immune system
  default:
    - No steroid tablets, and no immune problems that I know of.
    - No, {I'm not|he isn't} on steroid tablets, and nobody's said {my|his} immune system is weak.
  words: [ steroids, prednisolone, immunosuppressants, weak immune system, methotrexate ]

antibiotics:
  name: Recent antibiotics
  askBack: whether {I've|he's} had antibiotics lately
  default:
    - No, {I haven't|he hasn't} had any antibiotics lately.
    - No recent courses of antibiotics.
  words: [ antibiotics, antibiotic, amoxicillin ]

allergies:
  name: Allergies
  askBack: whether {I'm|he's} allergic to anything
  default:
    - No allergies to medicines or food that I know of.
    - "{I'm not|He isn't} allergic to any medicine or food, as far as I know."
  words: [ allergic, allergy, allergies ]

family-history:
  name: Family history
  askBack: whether any illnesses run in {my|his} family
  default:
    - I don't know of anything in particular that runs in {my|his} family.
    - Nothing comes to mind about illness in {my|his} family.
  words: [ runs in the family, runs in my family, family history, hereditary ]

smoking:
  name: Smoking
  askBack: whether {I smoke or am|he smokes or is} around smoke
  default:
    - "{I don't|He doesn't} smoke or vape."
    - "{I'm not|He isn't} a smoker, and {I don't|he doesn't} vape."
  words: [ smoke, smoker, smoking, cigarettes, vape ]
  only: { minAge: 10 }
  otherwise:
    young: "{I'm|He's} far too young to smoke. I couldn't say how much {I've|he's} been around other people's."

alcohol:
  name: Alcohol
  askBack: whether {I drink|he drinks} alcohol
  default:
    - "{I'm not|He isn't} really one for alcohol."
    - "{I don't|He doesn't} drink any alcohol to speak of."
  words: [ alcohol, wine, beer, pints, vodka, whisky ]
  only: { minAge: 10 }
  otherwise:
    young: "{I'm|He's} far too young for alcohol."

recreational-drugs:
  name: Recreational drugs
  askBack: whether {I use|he uses} recreational drugs
  default:
    - No, {I don't|he doesn't} use recreational drugs.
    - No cannabis or other street drugs.
  words: [ cannabis, cocaine, heroin, weed, recreational drugs ]
  only: { minAge: 10 }
  otherwise:
    young: "{I'm|He's} far too young to be using drugs."

caffeine:
  name: Caffeine
  askBack: how much tea, coffee or caffeine {I have|he has}
  default:
    - I don't keep count of how much caffeine {I have|he has}.
    - I couldn't say how much tea or coffee {I get|he gets} through.
  words: [ caffeine, cups of coffee, cups of tea, energy drinks ]
  only: { minAge: 5 }
  otherwise:
    young: "{I'm|He's} too young for coffee or energy drinks."

diet:
  name: Diet
  askBack: what {I usually eat|he usually eats}
  default:
    - It's hard to sum up what {I usually eat|he usually eats}.
    - I don't really keep track of {my|his} diet.
  words: [ diet, vegetarian, vegan, takeaways, junk food ]

exercise:
  name: Exercise and hobbies
  askBack: what {I do|he does} for exercise or hobbies
  default:
    - I couldn't really say how much exercise {I get|he gets}.
    - Nothing much comes to mind about exercise or hobbies.
  words: [ exercise, gym, jogging, sport, hobbies ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too little for sport or hobbies."

occupation:
  name: Work or school
  askBack: what {I do|he does} for work or study
  default:
    - I can't think what to tell you about work or studies.
    - Nothing much comes to mind about work or studies.
  words: [ my job, work as, works as, retired, unemployed, student ]
  only: { minAge: 5 }
  otherwise:
    young: "{I'm|He's} a bit young for a job or proper schoolwork."

exposures:
  name: Environmental exposures
  askBack: whether {I've|he's} been exposed to things like dust, fumes or chemicals
  default:
    - No, {I haven't|he hasn't} been around harmful dust, fumes or chemicals that I know of.
    - I can't think of anything harmful {I've|he's} been exposed to in {my|his} surroundings.
  words: [ asbestos, mould, chemicals, fumes, dust ]

living-situation:
  name: Home circumstances
  askBack: where {I live|he lives}, and who with
  default:
    - I can't think what to tell you about {my|his} living arrangements.
    - Nothing much comes to mind about {my|his} home set-up.
  words: [ live alone, lives alone, live with, lives with, married, care home ]

support:
  name: Support
  askBack: what help or support {I have|he has}
  default:
    - It's hard to say how much help {I|he} could call on.
    - I couldn't really say what support there is for {me|him}.
  words: [ carer, carers, home help, looks after me ]

safety-at-home:
  name: Safety at home
  askBack: whether {I'm|he's} safe at home
  default:
    - "{I'm|He's} safe at home."
    - Nobody at home is hurting or frightening {me|him}.
  words: [ abuse, abusive, violent, not safe at home ]

travel:
  name: Travel
  askBack: whether {I've|he's} been abroad
  default:
    - "{I haven't|He hasn't} been abroad lately."
    - There've been no recent trips abroad.
  words: [ abroad, overseas, travelled, on holiday ]

immobility:
  name: Long journeys or bed rest
  askBack: whether {I've|he's} had any long journeys or time laid up
  default:
    - No, {I haven't|he hasn't} had any long journeys or spells of bed rest.
    - No long flights or drives, and no long spell laid up.
  words: [ long flight, long-haul, long drive, bed rest, bedbound ]

sick-contacts:
  name: Ill contacts
  askBack: whether anyone around {me|him} has been ill
  default:
    - No, nobody around {me|him} has been ill that I know of.
    - No, {I haven't|he hasn't} been near anyone poorly, as far as I know.
  words: [ going round, going around, same symptoms, caught it from ]

animals:
  name: Animal contact
  askBack: whether {I've|he's} been around pets or other animals
  default:
    - No, {I haven't|he hasn't} had much to do with animals.
    - No pets or other animal contact to speak of.
  words: [ pets, dog, cat, parrot, farm animals ]

recent-food:
  name: Recent food
  askBack: what {I've|he's} eaten recently
  default:
    - I can't recall {my|his} last few meals exactly, but nothing stands out.
    - I couldn't tell you exactly what {I last ate|he last ate} or when, but nothing seemed off.
  words: [ takeaway, restaurant, undercooked, barbecue, last ate ]

blood-exposure:
  name: Tattoos, transfusions and needles
  askBack: whether {I've|he's} had any tattoos, transfusions or needle injuries
  default:
    - No, {I haven't|he hasn't} had any tattoos, transfusions or needle injuries.
    - No blood transfusions, tattoos or accidents with needles.
  words: [ tattoo, tattoos, transfusion, needlestick, needle injury ]

driving:
  name: Driving
  askBack: whether {I drive|he drives}
  default:
    - I can't think of anything to tell you about driving.
    - Nothing much comes to mind about driving.
  words: [ driving, I drive, driving licence ]
  only: { minAge: 17 }
  otherwise:
    young: "{I'm not|He isn't} old enough to drive."

handedness:
  name: Dominant hand
  askBack: whether {I'm|he's} right- or left-handed
  default:
    - "{I'm|He's} right-handed."
    - "{I use my|He uses his} right hand for most things."
  words: [ right-handed, left-handed, dominant hand ]
  only: { minAge: 3 }
  otherwise:
    young: "{I'm|He's} too little to tell which hand {I|he} will favour."

birth-history:
  name: Birth history
  askBack: how things went when {I|he} was born
  default:
    - I can't think of any problems around {my|his} birth.
    - Nothing stands out about when {I|he} was born.
  words: [ premature, born early, full term, special care, forceps ]
  only: { maxAge: 17 }
  otherwise:
    old: That's going back a long way. I don't know the details of {my|his} birth.

development:
  name: Growth and development
  askBack: how {I've|he's} been growing and developing
  default:
    - Nobody's raised any worries about {my|his} growth or development.
    - "{I've|He's} grown and come along as expected, as far as I know."
  words: [ milestones, development, late walking, late talking, centile ]
  only: { maxAge: 17 }
  otherwise:
    old: "{I'm|He's} grown up now, and I couldn't tell you much about {my|his} early milestones."

feeding:
  name: Infant feeding
  askBack: how {my|his} feeds are going
  default:
    - I haven't noticed a change in {my|his} feeding.
    - "{My|His} feeds have been much the same as usual."
  words: [ feeds, feeding, breastfed, formula, bottles ]
  only: { maxAge: 2 }
  otherwise:
    old: "{I'm|He's} past the age for baby feeds, but you can ask about {my|his} appetite."

wet-nappies:
  name: Wet nappies
  askBack: how many wet nappies {I've|he's} had
  default:
    - "{I've|He's} had about the usual number of wet nappies."
    - "{My|His} nappies have been as wet as usual."
  words: [ nappy, nappies, diaper, diapers ]
  only: { maxAge: 3 }
  otherwise:
    old: "{I'm|He's} past the age for nappies, but you can ask about {my|his} weeing."

child-behaviour:
  name: Child's behaviour and alertness
  askBack: whether {I'm|he's} playing and behaving as usual
  default:
    - "{I haven't|He hasn't} been floppy, or unusually sleepy or irritable."
    - "{I've|He's} been about as alert and settled as usual."
  words: [ floppy, irritable, not playing, clingy, grizzly, listless ]
  only: { maxAge: 12 }
  otherwise:
    old: That sounds like a question for a small child, and {I'm|he's} a bit old for it.

# Not a topic of its own: a patient who has a painful symptom answers with that instead.
pain-anywhere:
  name: Pain anywhere
  askBack: whether {I'm|he's} in any pain
  default:
    - No, {I'm not|he doesn't seem to be} in any real pain.
    - No pain to speak of.
