number: 63
name: After Completion
stance: hold
picture: A pot of water sits over the fire at an exact simmer, a little way from boiling over and from going cold.
gentle_theme: the wish to have everything in order
situation:
  - It describes the morning after a crossing, when something has been settled and life with the result is only beginning.
  - This is a moment of balance, with each part in its place and each kept there by small, continual adjustments.
topics:
  relationship:
    - Between people, this can be the stage after the big question has been answered, one way or another. What follows has fewer landmarks, and depends more on ordinary days.
    - In a relationship, feeling that you know how things stand can be the point at which you stop asking. An understanding reached a while ago may be due for a fresh look.
  work:
    - At work, the handover and the weeks after delivery often get the least attention. They can also be the part by which the whole effort is remembered.
    - In working life, you may have mastered something well enough to do it half asleep. That ease was earned, and it is also where small errors tend to get in.
  decision:
    - In a decision, it raises the possibility that you have already chosen. If so, the energy spent reopening the matter might be better given to making the choice work.
    - When you are choosing, it draws the eye past the day of getting something to the years of keeping it. Options that are equally attractive can differ greatly in upkeep.
  feeling:
    - Inwardly, reaching the end of something can bring a flatness where you expected joy. The effort was giving your days their shape, and it is natural to miss that.
    - As a state of mind, this can be an inability to relax now that things are calm. A short, regular check on what worries you may let you stand down in between.
  other:
    - In daily life, this may concern something that is working and therefore getting no attention. A drip, a rattle or a renewal date is easiest to deal with while it is boring.
    - In practice, a matter that feels finished may have a few threads still hanging. The last form, thanks or returned key is often what keeps it from coming back.
counsel:
  - The hexagram warns that good beginnings can slide into disorder, and puts its trust in small things done regularly.
  - The old advice is to use a calm day for imagining what could go wrong, while prevention is still cheap.
unchanging: Something here may really be complete, and your part may be to recognise that and look after what it has left you.
relating:
  - Underneath, this may be about a wish to have things settled once and for all.
  - In the background there may be something already decided or done, which the present question takes as its starting point.
reflection:
  - What have you finished without ever telling yourself so?
  - What would be the first thing to slip if you looked away?
followups:
  insight: What is already settled for me, and what only seems to be?
  action: How can I look after what I have achieved?
lines:
  - stance: hold
    image: wheels being dragged to slow a crossing, and a tail getting wet
    theme: braking while things are going well
    meaning:
      - The glow of finishing one thing can make the next look easier than it is.
      - Slowing down when others expect a flourish feels clumsy, and that is about all it costs.
    advice: Leave a clear day between finishing one commitment and agreeing to another.
    followup: Where is momentum carrying me faster than I would choose?
  - stance: withdraw
    image: a woman who has lost her carriage screen and does not chase it
    theme: travelling on without what has slipped away
    meaning:
      - What has gone may be a covering, while the wheels and the road are as sound as before.
      - Feeling conspicuous makes a loss seem urgent, though few people may have noticed it.
    advice: Give it a week without enquiries, and note what you manage perfectly well without.
    followup: What might come right if I stopped chasing it?
  - stance: caution
    image: King Gaozong spending three years on one campaign against the land of Guifang
    theme: budgeting for a long and tiring effort
    meaning:
      - One success can tempt you into a further undertaking that is many times its size.
      - By the end of a long effort, tiredness can make you hand things to whoever happens to offer.
    advice: Triple your estimate of the time involved, and ask whom you would still want beside you.
    followup: What would it really take for me to see this through?
  - stance: caution
    image: someone watching a leak all day, with rags ready at hand
    theme: watching for the first small leak
    meaning:
      - When things are mostly fine, an early sign of trouble is easy to explain away.
      - A shabby remedy that is to hand can be worth more than a proper one ashore.
    advice: Go back to the small oddity that you noticed and dismissed, and look at it properly.
    followup: Which weak spot do I need to keep an eye on?
  - stance: hold
    image: one neighbour killing an ox while the other makes a simple offering
    theme: keeping your gestures simple and meant
    meaning:
      - Spending more can be a way of making up for attention that has gone elsewhere.
      - Beside someone else’s ox your offering may look meagre, but size is not what is being weighed.
    advice: Swap one elaborate plan for a plain one at which you can be fully present.
    followup: What is the simplest way for me to show that I mean it?
  - stance: caution
    image: someone getting their head soaked at the very end of a crossing
    gentle_image: someone splashed with water at a crossing
    theme: getting all the way out
    meaning:
      - Going back over something finished can put you into the middle of it again.
      - The belief that the hard part is behind you can keep you from noticing a new one.
    advice: Do the one thing that would close the matter, and turn to something unrelated.
    followup: How can I bring this to a proper close for myself?
