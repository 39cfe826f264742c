# The words that give a plan its structure. Inflections are found by themselves.

# End a sentence, as full stops, semicolons and new lines do.
end: however
line: new line

# Join clauses, as the marks do.
comma: plus, also
and: and, as well as, along with, together with
or: or, nor, and/or
slash: slash
then: then, followed by, thereafter
but: but, so, therefore, whereas, otherwise, although, though
colon: namely

# Withhold what follows, or else what came before.
stop:
  - stop, hold, held, withhold, withheld, avoid, discontinue, cease, omit, pause, suspend, withdraw, quit, give up, gave up
  - abstain, refrain, come off, take off, take him off, take her off, wean off, hold off, stay off, keep off, stay away, keep away, steer clear, stay out of, keep out of, sit out, lay off, stay clear, ban, without using, cancel, cross off, get rid of, drop the
  - cut out, eliminate, deprescribe, switch from, change from, switch off, turn off, skip, advise against, warn against, recommend against, discourage
not:
  - no, not, never, dont, doesnt, cannot, cant, wont, wouldnt, shouldnt, mustnt, isnt, arent, neither, nil, without, rather than, instead of, in place of
  - as opposed to, no need for, no need to, no role for, no indication for, no place for, no benefit from, no benefit in, no use for, no value in, not a candidate for, not suitable for, not for, nothing, nobody, no one, not safe for, not fit for, not ready for, alternative to, too late for, too late to, too early for, too early to, too soon for, outside the window for, no point, unlikely to need

# Withhold the one thing after, and the one thing before.
non: non
free: free, cessation, abstinence

# Withhold what came before.
ruledOut: contraindicated, unnecessary, inappropriate, unsafe, risky, dangerous, harmful, ineffective, best avoided, no role, no place, no benefit, no use, no value, useless, on hold, unhelpful, not indicated, not needed, not required, CI, c/i

# Verbs that any action may be put in. A wording does not need them.
do:
  - give, given, start, begin, commence, initiate, prescribe, administer, offer, arrange, organise, order, request, book, perform, do, provide, use, using, take, taking
  - add, continue, carry on, keep, maintain, insert, place, put, apply, obtain, get, gain, secure, send, need, require, ensure, make sure, try, trial, course, load
  - recommend, suggest, encourage, set up, undergo, proceed, treat, treatment, therapy, manage, management, treat as, manage as, prepare, aim, target, titrate, indicated, switch to, change to, restart, resume, institute, implement

# End the reach of a negation: "no NSAIDs with food".
link: to, with, in, at, by, into, via, through, within, over, per, under, as per, according to

# After a thing, these lead to something that is only spoken of: "vitamin K for warfarin".
about: for, from, on, about, regarding, re, against

# What follows is only spoken of.
reason:
  - because, as, since, due to, secondary to, caused by, given that, in view of, owing to, risk of, risk, history of, allergic to, allergy to, no allergy to, not allergic to, resistant to, intolerant of, intolerant to, reaction to, reacted to, no response to, not responding to, not responded to, despite, while, whilst, which
  - side effect of, effect of, signs of, symptoms of, to prevent, to avoid, to reduce, to exclude, to rule out, exclude, rule out, already on, is on, was on, than, in preference to, preferred over, preferred to, previous, recent, whether, been taking, is taking, was taking, 2/2, 2ry to, 2o to

# What came before is only spoken of.
describes: causes, naive, makes, worsens, induced, related, associated, allergy, allergic, level, toxicity, overdose, misuse, dependence, sparing, resistant, can cause, may cause, could cause, would cause, will cause, can worsen, may worsen, could worsen, would worsen, will worsen, is the cause, caused this

# A step that hangs on a condition, or comes later, is never a harm.
condition:
  - if, only if, unless, once, only once, when, only when, until, till, provided that, providing that, as long as, in case, in the event, backup, standby, should he, should she, should they, should it, should this
  - depending, pending, later, eventually, subsequently, afterwards, in due course, on discharge, at discharge, in future, in the future, last resort, reserve, second line
hedge: consider, may, might, could, possibly, possible, perhaps, maybe, potentially, think about, option, normally, usually, ordinarily, typically, would have

be: is, are, be, was, were, been, being, should, must, will, would, can, shall, does, has, have, had

filler:
  - a, an, the, of, this, that, these, those, it, its, he, she, they, him, his, her, them, their, i, we, you, my, our, id, ill, patient, pt, any, all, some, both, each, there
  - please, like, want, such as, eg, ie, for example, including, etc, now, for now, still, again, very, up, out, off, too, well, further, more, other, x, s, definitely, absolutely, strictly, something, someone, go, going, really, probably, likely, ideally, preferably, important, main, most, much, many, per day, a day, a week, times, let, especially, another, relevant, accordingly, according
  - appropriate, necessary, suitable, effective, helpful, useful, warranted, beneficial, here, at this stage, at this point, at present, yet, currently, temporarily, permanently, completely
  - as needed, as required, as necessary, as appropriate, as tolerated, prn, no allergy, no known allergy, no drug allergy, not allergic, NKDA, who, what, how, why, plan, usual, current, first line, initially, initial
