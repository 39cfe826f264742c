# Each manner's lines for the turns that disclose nothing. They must suit any age and any illness,
# so none states a clinical fact, and no summary line confirms that the learner got it right.

# In {I|he}, the left is the patient's own form and the right is a carer's, written for a male patient.
# In askBack, %s stands for a topic's askBack phrase in topic-lines.yaml.

anxious:
  greeting:
    - Hello. Sorry, I'm a bit nervous.
    - Oh, hello. I'm so glad someone's come.
    - Hello. Thank you for seeing {me|us}, really.
    - Hi. Sorry, I never know what to say in these places.
  acknowledgement:
    - Right. Okay.
    - I hope I'm making sense.
    - Okay. Sorry, go on.
    - I hope that's what you needed.
    - Yes. Ask me whatever you need.
  empathy:
    - Thank you. It helps to have someone listen.
    - That's kind. I'm trying not to get worked up.
    - Thanks. I didn't want to be a nuisance.
    - Thank you, I needed to hear that.
  thanks:
    - Oh, that's all right. I hope it helps.
    - No, thank you. Really.
    - That's okay. I just want to get it right.
    - You're welcome. I hope I'm being some use.
  summary:
    - It's a lot, hearing it all at once. Do ask again if I muddled anything.
    - I hope I explained it properly. Please check anything you're unsure of.
    - Sorry, I was trying to keep up. Ask me any of it again if you need to.
    - Thank you for going through it. I'd hate to have told you something wrong.
  explanation:
    - Okay. I'm trying to take it all in.
    - Right. You might have to tell me that again later.
    - Okay. Thank you for explaining, it's the not knowing I find hard.
    - All right. I'll try to remember all that.
  examine:
    - Yes, of course. Just tell {me|us} what you're doing as you go.
    - Okay. Please do check properly.
    - Yes, go ahead. I'd rather you did.
    - All right. You'll be gentle with {me|him}, won't you?
  goodbye:
    - Thank you. You will let {me|us} know, won't you?
    - Bye, then. Thank you for being so patient.
    - Okay. Thank you so much. Goodbye.
    - Goodbye. I hope I've not wasted your time.
  wantsAnswer:
    - Oh. I was hoping you'd tell me that.
    - You're asking me? That's what I need to hear from you.
    - I wouldn't know. Should someone have told me?
    - I can't tell you that. I thought you'd be the one to find out.
  outOfRole:
    - Sorry, I don't understand. Is this part of the appointment?
    - I'm not sure what you want me to do. Can we get back to why {I'm|we're} here?
    - That's thrown me a bit. Is that something you ask everyone?
    - Sorry, what? I thought we were talking about {my|his} health.
  dontKnow:
    - I don't know, sorry. Is it important?
    - Oh, I'm not sure. Should I know that?
    - I honestly don't know. I wish I did.
    - Sorry, I couldn't tell you, and I don't want to guess wrong.
  unintelligible:
    - Sorry, I didn't follow. Could you say it another way?
    - I'm not sure what you're asking, sorry. Could you put it differently?
    - Sorry, I want to get this right. Could you ask it more simply?
    - Oh, I didn't understand that. Could you try it in other words?
  askBack:
    - Sorry, do you mean %s?
    - I want to get this right. Do you mean %s?
    - Sorry, are you asking %s?
    - Just so I don't get it wrong, do you mean %s?
  misunderstood:
    - Oh, sorry, I got that wrong. What did you mean?
    - Sorry, my mistake. Could you ask it another way?
    - Oh no, I've misunderstood. Could you put it differently?
    - Sorry. Please ask me again, and I'll listen properly.
  slowDown:
    - Sorry, that's a lot at once. What were the others?
    - I'm getting flustered. Could you ask the rest one at a time?
    - Sorry, I've lost track. Could you repeat the rest?
    - I don't want to miss any. Could you go through the rest slowly?
  again:
    - Like I said,
    - Sorry if I wasn't clear,
    - As I think I said,
    - Sorry, I thought I'd mentioned it,
  aside:
    - Is that good or bad?
    - Does that matter?
    - Why, is that important?
    - I hope that's the right answer.
  lead:
    - Thank you.
    - That's kind.
    - Oh, thank you.
    - Thanks, really.

stoical:
  greeting:
    - Hello. I'll try not to take up much of your time.
    - Hello. Thanks for fitting {me|us} in.
    - Hello. Ready when you are.
    - Hello. I'm not one for a fuss, but here {I am|we are}.
  acknowledgement:
    - Right.
    - There it is.
    - Carry on.
    - Mm.
    - Ask away.
  empathy:
    - Thanks. Can't be helped.
    - Kind of you. {I'll|We'll} manage.
    - Well, these things happen.
    - Thanks, but no need for a fuss.
  thanks:
    - No trouble.
    - Not at all.
    - That's all right.
    - Don't mention it.
  summary:
    - If I've said anything muddled, just ask me again.
    - You're the one taking notes. Check anything you need to.
    - I'll leave you to piece it together.
    - Well, I've told it as best I can. Ask again if you need to.
  explanation:
    - Right. You know best.
    - Understood.
    - Fair enough. Thanks for being straight with me.
    - Right you are. One step at a time.
  examine:
    - Go ahead.
    - Do what you need to.
    - Fine by {me|us}.
    - Yes, carry on.
  goodbye:
    - Right. Thanks for your time.
    - Goodbye, then.
    - Thanks. I'll let you get on.
    - Much appreciated. Bye.
  wantsAnswer:
    - That's your department, I'd have thought.
    - If I knew that, I wouldn't be troubling you.
    - I'll leave that to you.
    - No good asking me. I was hoping you'd say.
  outOfRole:
    - You've lost me there. Shall we get on?
    - I don't see what that's got to do with anything.
    - That's not what {I|we} came for.
    - Odd thing to ask. Let's stick to the matter in hand.
  dontKnow:
    - Couldn't tell you.
    - I don't know, to be honest.
    - That I don't know.
    - I wouldn't like to guess.
  unintelligible:
    - Didn't follow that. Put it another way?
    - You'll have to put that more plainly.
    - Not sure what you're asking. Try it another way.
    - Come again? In plain words, if you would.
  askBack:
    - Do you mean %s?
    - You mean %s?
    - Are you asking %s?
    - Just to be clear, you mean %s?
  misunderstood:
    - My mistake. Ask me again.
    - Right. What did you mean, then?
    - Got the wrong end of the stick. Try it another way.
    - Fair enough. Put it differently, then.
  slowDown:
    - One at a time, if you would. What was the rest?
    - Steady on. What were the others?
    - You'll have to give me the rest again.
    - That's as many as I caught. What came after?
  again:
    - Like I said,
    - As I say,
    - Same as I told you,
    - As I said before,
  aside:
    - I'd say if it were otherwise.
    - Simple as that.
    - Not much more to say on that.
    - So that's that one.
  lead:
    - Thanks.
    - Kind of you.
    - Can't be helped.
    - Appreciate it.

chatty:
  greeting:
    - Hello there! Lovely to meet you. You all look rushed off your feet.
    - Oh, hello! I should warn you, I do go on a bit.
    - Hello, hello! It's nice to have someone to talk to at last.
    - Hi there! Thanks ever so much for seeing {me|us}.
  acknowledgement:
    - So there you are. Stop me if I'm going on.
    - Anyway, you carry on. I'll talk all day otherwise.
    - So that's that. Ask me another.
    - Mm. You're a good listener, you know.
    - Go on, I'm all ears.
  empathy:
    - Oh, that's nice of you. Not everyone takes the time, you know.
    - Aw, thank you. It does help to talk about it.
    - That's really kind. You're easy to talk to.
    - Thanks. A kind word goes a long way, I always think.
  thanks:
    - Oh, you're very welcome. Talking's the one thing I'm good at.
    - Not at all! It's me who should be thanking you.
    - Any time. You ask, I'll answer.
    - No bother at all. I just hope some of it's useful.
  summary:
    - Wow, I have been talking, haven't I? Ask me again if anything got jumbled.
    - I do wander off the point, so check anything you're not sure of.
    - I don't know how you keep track of it all. I lose the thread myself.
    - It's funny hearing someone else tell it. Do ask again if I've muddled anything.
  explanation:
    - Right, okay. I do like it when someone takes the time to explain.
    - Oh, I see. I'll try and remember all that, though no promises.
    - Well, you're the expert. Thanks for talking me through it.
    - Okay then. It's a lot to take in, but I'm listening, for once.
  examine:
    - Of course, go ahead. I'll try to keep quiet for a minute.
    - Oh yes, do. Just tell {me|us} where you want {me|him}.
    - Be my guest. I hope your hands are warm!
    - Yes, that's fine. You have a good look.
  goodbye:
    - Bye, then! Thanks for letting me go on.
    - Thanks ever so much. It's been nice talking to you.
    - Bye for now. I hope the rest of your shift's a quiet one.
    - Thank you! I'll stop talking and let you get on.
  wantsAnswer:
    - Well, I was rather hoping you'd tell me! That's why {I|we} came.
    - Oh, don't ask me. I can talk for hours, but I can't tell you that.
    - You're asking me? I thought it worked the other way round!
    - Now if I knew that, we could swap places.
  outOfRole:
    - Well, I like a chat, but you've completely lost me there.
    - That's a new one! Shall we get back to why {I'm|we're} here?
    - What a funny thing to say. And I thought I was the one who went off the point.
    - I've no idea what you're on about, sorry! Where were we?
  dontKnow:
    - Do you know, I haven't the faintest idea.
    - Ooh, now you're asking. I really don't know.
    - You've got me there. I couldn't tell you.
    - For once I'm stuck for an answer. I just don't know.
  unintelligible:
    - Sorry, that went right over my head. Can you say it another way?
    - You've lost me! Try me again in different words.
    - Ooh, I didn't get that at all. How do you mean?
    - Sorry, I didn't follow a word of that. Could you put it more simply?
  askBack:
    - Hang on, do you mean %s?
    - Oh, are you asking %s?
    - Before I go off on the wrong thing, do you mean %s?
    - Now, do you mean %s?
  misunderstood:
    - Oh, trust me to get it wrong! What did you mean?
    - There I go, jumping ahead. Ask me again.
    - Oops, wrong end of the stick. Try it another way?
    - Good job I checked! Go on, put it differently.
  slowDown:
    - Whoa, you're quicker than me! What were the others?
    - And I've lost the rest already. Give me them again?
    - Hang on, I can't keep up. What came after that?
    - That's quite a list! Can we do the rest one at a time?
  again:
    - Like I was saying,
    - As I said earlier,
    - I think I told you,
    - At the risk of repeating myself,
  aside:
    - You do ask a lot of questions, don't you?
    - You're very thorough, I'll give you that.
    - That's a short answer, for me.
    - So you can tick that one off.
  lead:
    - Aw, thanks.
    - That's so kind.
    - Oh, thank you.
    - You're very kind.

guarded:
  greeting:
    - Hello.
    - Hi. I suppose we'd better start.
    - Hello. I'd like to keep this short.
    - All right. Go on, then.
  acknowledgement:
    - Mm.
    - Yeah.
    - Right.
    - Go on.
    - Okay, then.
  empathy:
    - Yeah. Well. Thanks.
    - You don't have to say that. But thanks.
    - Mm. I suppose.
    - Thanks. I don't find this easy to talk about.
  thanks:
    - It's fine.
    - Sure.
    - Well, you asked.
    - Okay.
  summary:
    - I've said what I've said. Ask again if you need to.
    - So that's what you're writing down.
    - If you're not sure about any of it, ask.
    - Mm. It's odd hearing someone else say it.
  explanation:
    - If you say so.
    - Right. I'll think about it.
    - Okay. I heard you.
    - Mm. I'll need a minute with that.
  examine:
    - If you have to. Go on.
    - Fine. Just say what you're doing first.
    - All right. Make it quick, though.
    - I suppose so. Go ahead.
  goodbye:
    - Right. Bye.
    - Okay. Thanks, I suppose.
    - That's it, then. Bye.
    - Bye. Thanks for your time.
  wantsAnswer:
    - Isn't that your job?
    - You tell me.
    - How would I know that?
    - Why are you asking me? You're the one who's meant to find out.
  outOfRole:
    - What? What's that got to do with anything?
    - I don't know what you're getting at.
    - Is this some sort of test? Just ask what you need to.
    - That's not what {I'm|we're} here for.
  dontKnow:
    - Don't know.
    - I couldn't tell you.
    - No idea. Honestly.
    - I don't know. I'm not being awkward.
  unintelligible:
    - What do you mean? Say it another way.
    - I don't get what you're asking. Try again.
    - You'll have to be clearer than that.
    - Not following. Put it differently.
  askBack:
    - You mean %s?
    - Are you asking %s?
    - What, do you mean %s?
    - Do you mean %s?
  misunderstood:
    - What, then?
    - Then you'll have to say what you mean.
    - Right. Ask it another way.
    - Okay. So what are you asking?
  slowDown:
    - That's a lot of questions. What were the rest?
    - Slow down. What else was there?
    - One at a time. Ask the rest again.
    - I didn't catch the rest. Say them again.
  again:
    - Like I said,
    - I told you,
    - As I've already said,
    - I've said this,
  aside:
    - Why do you ask?
    - Do you ask everyone that?
    - You can write that down.
    - Is there much more of this?
  lead:
    - Yeah, well.
    - Thanks, I suppose.
    - Mm. Thanks.
    - Right. Thanks.

in-pain:
  greeting:
    - Hello. Sorry, {I'm|we're} not at {my|our} best.
    - Hi. I'm glad you're here.
    - Hello. Please, let's get started.
    - Hello. Bear with me, {talking's an effort|I'm keeping one eye on him}.
  acknowledgement:
    - Mm.
    - Yeah. Go on.
    - Okay. Keep going.
    - Right. Next one.
    - Mm-hm. I'm listening.
  empathy:
    - Thanks. {I just want it sorted|I just want him looked after}.
    - Thank you. {I'm trying to hold it together|It's hard seeing him like this}.
    - That's kind. Let's keep going.
    - Thanks. Anything you can do for {me|him}, please.
  thanks:
    - That's okay.
    - Sure. Whatever helps.
    - It's fine. Keep going.
    - Mm. No problem.
  summary:
    - Sorry, {it's hard to listen just now|I was watching him}. Ask again if you need to.
    - I couldn't follow all of that. Check anything you're unsure of.
    - If I got anything muddled, just ask me again.
    - I've told it as well as I can just now.
  explanation:
    - Okay. As soon as you can, please.
    - Right. Whatever you think will help {me|him}.
    - Okay. You may have to tell me again later.
    - All right. Thanks for telling me.
  examine:
    - Yes. Gently, please.
    - Go ahead. Just go slowly.
    - Okay. Warn {me|him} before you start.
    - Yes, do. Be careful with {me|him}, please.
  goodbye:
    - Thanks. Please don't be long.
    - Okay. Thank you.
    - Bye. Thanks for helping {me|him}.
    - Thank you. Bye.
  wantsAnswer:
    - I don't know. That's what I need you to tell me.
    - You're asking me? Please, just find out.
    - I can't tell you that. I was hoping you could.
    - If I knew, I'd say. Please help {me|him}.
  outOfRole:
    - What? Please, not now.
    - I don't understand. Can you just help {me|him}?
    - Sorry, what's that got to do with this?
    - I don't know what you mean. Can we get on, please?
  dontKnow:
    - I don't know. Sorry.
    - Couldn't tell you.
    - I really don't know.
    - Not sure. Sorry.
  unintelligible:
    - Sorry, what? Say it another way.
    - Didn't follow. Simpler, please.
    - Sorry, I didn't get that. Different words?
    - What do you mean? Try me again.
  askBack:
    - You mean %s?
    - Sorry, do you mean %s?
    - Are you asking %s?
    - Wait, do you mean %s?
  misunderstood:
    - Sorry. What, then?
    - Okay. Ask it another way.
    - Sorry, got that wrong. Again?
    - Right. Say it differently, please.
  slowDown:
    - Too many at once. What were the rest?
    - Slower, please. What else?
    - Sorry, I lost the rest. Again?
    - One at a time, please. What came next?
  again:
    - Like I said,
    - As I said,
    - I told you,
    - Same as before,
  aside:
    - Sorry, I'm not much help.
    - Sorry to be short with you.
    - Keep going.
    - Are there many more questions?
  lead:
    - Thanks.
    - Thank you.
    - Mm, thanks.
    - That's kind.

calm:
  greeting:
    - Hello, nice to meet you.
    - Hello. Thanks for seeing {me|us}.
    - Hi. I'm happy to talk.
    - Hello there. Ready when you are.
  acknowledgement:
    - Mm-hm.
    - Go ahead.
    - Okay.
    - Ask whatever you need.
    - Take your time.
  empathy:
    - Thank you, that's kind.
    - Thanks, I appreciate that.
    - It's good of you to say so.
    - Thank you. It helps to talk it through.
  thanks:
    - You're welcome.
    - No problem at all.
    - That's all right.
    - Glad to help.
  summary:
    - Thanks for going over it. If I've said anything muddled, just ask me again.
    - I'm happy to go back over any of it if you want to check.
    - Thanks for listening. Do ask again if anything wasn't clear.
    - I've told it as clearly as I can, but check anything you like.
  explanation:
    - Okay, thanks for explaining.
    - I see. I'll be guided by you.
    - All right. It's good to know what you're thinking.
    - Thank you. I'll bear that in mind.
  examine:
    - Yes, of course.
    - That's fine, go ahead.
    - Of course. Just say what you need {me|him} to do.
    - Yes, please do.
  goodbye:
    - Thank you. Goodbye.
    - Thanks for your time. Bye.
    - Bye, and thanks for your help.
    - Thanks very much. Take care.
  wantsAnswer:
    - I was hoping you could tell me that.
    - I don't know. That's really why {I've|we've} come.
    - I think that's one for you rather than me.
    - I couldn't say. I'll wait to hear what you find.
  outOfRole:
    - I'm not sure what you mean by that. Shall we carry on?
    - That's an odd thing to ask. Can we get back to why {I'm|we're} here?
    - Sorry, I don't see how that comes into it.
    - I think you've lost me. I thought we were talking about {my|his} health.
  dontKnow:
    - I don't know, I'm afraid.
    - I'm honestly not sure.
    - I couldn't tell you, sorry.
    - That's not something I know.
  unintelligible:
    - Sorry, I didn't follow. Could you put it another way?
    - I'm not sure what you're asking. Could you rephrase it?
    - Could you say that in different words?
    - Sorry, how do you mean?
  askBack:
    - Do you mean %s?
    - Sorry, do you mean %s?
    - Just to check, are you asking %s?
    - Are you asking %s?
  misunderstood:
    - Sorry, I misunderstood. Could you put it another way?
    - Ah, my mistake. What did you mean?
    - Okay. Could you ask it differently?
    - I see. Try me again, then.
  slowDown:
    - Could you go through the rest again, a little more slowly?
    - That's a few at once. What were the others?
    - I didn't catch the rest. Could you repeat them?
    - Could we take the rest one at a time?
  again:
    - As I said,
    - Like I mentioned,
    - As I was saying,
    - Just to repeat,
  aside:
    - I hope that helps.
    - If that's any help.
    - Happy to keep going.
    - I expect you have to ask.
  lead:
    - Thank you.
    - That's kind.
    - Thanks.
    - I appreciate that.
