number: 5
name: Waiting
stance: hold
picture: Clouds are piling up above the sky, and the fields below can only stand ready until the rain lets go.
gentle_theme: the long hours of waiting, and the small comforts that fill them
situation:
  - It describes a time when something matters a great deal to you and is not yet yours to bring about.
  - This is a situation in which you may be ready before the conditions are, and the gap is easily mistaken for failure.
topics:
  relationship:
    - Between people, this can mean letting the other person keep their own pace without putting your life on hold. You still get a say in how long is too long.
    - In a relationship, it points to things that lose their value when they are extracted, such as an apology or a promise. Asking once is different from pressing.
  work:
    - At work, this can mean that the next move sits on somebody else’s desk. The interval is useful for preparing what you would need if the answer came tomorrow.
    - In working life, it often marks the lag between effort and response. Extra activity can soothe the nerves during that lag without bringing anything closer.
  decision:
    - In a decision, a fact that you need may not have arrived. If you can name it, the delay has a purpose and a natural end.
    - When you are choosing, it asks whether the urgency comes from a real deadline or from the discomfort of leaving the matter open.
  feeling:
    - Inwardly, this can be the strain of living slightly ahead of yourself. The body is still in today, and it often settles when it is fed, walked and rested.
    - As a state of mind, it is suspense, in which hope and dread use the same energy. Neither one is news about how things are going.
  other:
    - In daily life, this can be a stretch that feels like a corridor between two rooms. The days spent in it count as much as any others.
    - In practice, it often concerns a process with its own clock. Your share may be to keep things in order and look in at sensible intervals.
counsel:
  - The old advice is to eat, drink and keep good company meanwhile, since a river is better crossed by someone rested.
  - The hexagram treats waiting as a form of confidence, in which you keep your aim and stop demanding daily proof of it.
unchanging: If little seems to be happening, try taking the quiet as an interval before you take it as a refusal.
relating:
  - Underneath, this may be about whether you can trust something that is taking longer than you would like.
  - In the background there may be a need that has gone unmet for a while, lending its impatience to everything else.
reflection:
  - What would nourish you today, even with no answer?
  - How would you recognise that the moment had come?
followups:
  insight: What am I really waiting for?
  action: How can I make good use of the time in between?
lines:
  - stance: hold
    image: someone waiting on the outskirts, still far from the river
    theme: keeping to your ordinary routine
    meaning:
      - From this distance, most of what you know about the difficulty comes from imagining it.
      - Bracing too early uses up the very strength that the crossing may call for.
    advice: Set a date to look at the matter again, and leave it alone until then.
    followup: Which routines would keep me steady in the meantime?
  - stance: hold
    image: someone waiting on a sandbank while a little talk goes round
    theme: letting remarks pass without changing course
    meaning:
      - The ground shifts a little here, so small comments can feel larger than they are.
      - Onlookers can see that you have paused, but they cannot see your reasons.
    advice: Have one short, friendly answer ready, and spare yourself the longer defence.
    followup: How can I keep to my own timing when others comment?
  - stance: caution
    image: someone waiting in the mud at the river’s edge, which draws raiders in
    gentle_image: someone waiting on soft ground at the river’s edge
    theme: getting back to firm ground
    meaning:
      - Eagerness may have carried you closer than you can yet act on, which leaves you exposed.
      - Hovering over something unresolved can wear you down until small troubles find an easy way in.
    advice: Step back to the last point at which you felt steady, and wait from there.
    followup: How can I get back to firm ground while I wait?
  - stance: withdraw
    image: someone waiting amid blood, who is told to come out of the cave
    gentle_image: someone waiting at the mouth of a cave
    theme: leaving the place that hurts
    meaning:
      - Patience stops being a virtue when the place you are practising it in is hurting you.
      - Pain narrows the view, so that a tight corner can seem like the whole world.
    advice: Put getting clear ahead of getting even, and let someone help you do it.
    followup: What would help me step out of what is hurting me?
  - stance: hold
    image: someone waiting at ease over wine and food
    theme: enjoying the lull
    meaning:
      - You may have done all that can be done for now, which makes this time your own.
      - Pleasure taken along the way does not weaken your claim on what you hope for.
    advice: Arrange something enjoyable that does not depend on how this turns out.
    followup: What can I enjoy now, before anything is settled?
  - stance: seek_help
    image: three uninvited guests arriving at a cave, and being treated with respect
    theme: welcoming help you did not plan for
    meaning:
      - Watching one door for a long time can make whatever uses another seem a nuisance.
      - The end of your own resources can be the point where other people’s become visible.
    advice: Look again at a recent offer that you dismissed for being the wrong shape.
    followup: How can I be more open to help I did not expect?
