number: 53
name: Development
stance: hold
picture: A tree stands high on a windy mountain, putting on thin rings and sending its roots a long way into the rock.
gentle_theme: how long it can take to get used to something
situation:
  - It describes something that comes in stages, like a wild goose moving from shore to rock to ridge and resting at each.
  - This is the slow business of becoming established, in which a new place, role or bond turns by degrees into a familiar one.
topics:
  relationship:
    - Between people, feeling can run far ahead of acquaintance. Trust usually needs to have seen someone tired, crossed and bored, and those occasions cannot be scheduled.
    - In a relationship, two people can be on the same road and at different stages of it. It may help to talk about pace and direction as separate subjects.
  work:
    - At work, this often describes an apprenticeship, whether or not anyone calls it that. The unremarkable cases handled now are what good judgement is later made from.
    - In working life, someone else’s quick rise can make yours look like standing still. Trees in the valley do grow faster, but timber from the mountain tends to be denser.
  decision:
    - In a decision, there may be a courtship available before the wedding. A visit, a trial or a short commitment can let you agree by instalments.
    - When you are choosing, it asks which option you could bear to be slow at. Liking the middle years of something may matter more than liking the idea of having arrived.
  feeling:
    - Inwardly, you may understand something long before you feel it. The lag is ordinary, since an insight takes a moment and the habits around it move one at a time.
    - As a state of mind, this can be impatience with yourself for not being further along. Meeting an old feeling again may only mean that the path winds past it higher up.
  other:
    - In daily life, this can be about settling in. A place or a pastime tends to become yours through many uneventful returns, none of which feels like the one that did it.
    - In practice, it often favours the proper procedure over the shortcut. The tedious steps can be how everyone affected gets used to the idea and comes to support it.
counsel:
  - The hexagram favours the pace of an old betrothal, in which each step is openly acknowledged before the next is proposed.
  - The book’s model here is someone who lives well in one place for long enough that the customs around them begin to shift.
unchanging: You may be in the middle of a stage, where neither the last landmark nor the next is near enough to show movement.
relating:
  - Underneath, this may be about wanting somewhere to land, and to belong there for a long time.
  - In the background there may be a much longer story, of which the present question is a single stage.
reflection:
  - What does this stage offer that a later one cannot?
  - Where did your idea of the right speed come from?
followups:
  insight: What stage have I really reached in this?
  action: How can I set a pace that I could keep for years?
lines:
  - stance: hold
    image: a wild goose reaching the bank, and a youngster being talked about
    theme: allowing yourself to be new at this
    meaning:
      - A bird that is graceful on water waddles on land, and has lost none of its ability.
      - Early remarks sting more because you have no record of your own to set against them.
    advice: Choose one person whose comments count at this stage, and ask them for just one correction.
    followup: How can I find my feet while others are watching?
  - stance: hold
    image: a wild goose eating and drinking contentedly on a broad rock
    theme: resting on the ground you have gained
    meaning:
      - After a precarious spell, it can take a while to notice that you are no longer in one.
      - A place can be well short of your destination and still be worth being happy in.
    advice: Have an unhurried meal with someone, and keep the next stage out of the conversation.
    followup: How can I enjoy the security that I already have?
  - stance: caution
    image: a wild goose far up on the high ground, and a household left waiting
    gentle_image: a wild goose on the high ground, and a household thinking of it
    theme: turning back to protect what you began
    meaning:
      - Getting ahead by yourself can carry you beyond the reach of what the effort was for.
      - Beginnings are more exciting than upkeep, and something young may be going short while you press on.
    advice: Before starting anything further, give a day to something that already depends on you.
    followup: How can I look after what I have been hurrying past?
  - stance: hold
    image: a wild goose in a tree, feeling for a level bough
    theme: making use of a temporary perch
    meaning:
      - Feeling clumsy somewhere may say more about the fit than about you.
      - A stopgap can do its job without having to become your idea of yourself.
    advice: Find the part of your present arrangement that suits you best, and shift more weight onto it.
    followup: What would be good enough for me for the time being?
  - stance: hold
    image: a wild goose on the ridge, and a wife waiting three years
    gentle_image: a wild goose on the ridge, looking out over the country
    theme: keeping faith through a long delay
    meaning:
      - A long wait tempts you to find a fault in yourself that would explain it.
      - What stands in the way may be circumstance, which can wear out sooner than a real commitment does.
    advice: Tell someone who shares or understands the hope what the wait has been like.
    followup: How can I keep a long hope from wearing me down?
  - stance: advance
    image: a wild goose on the high ground, its plumes gathered for a ceremony
    theme: letting your experience be of use
    meaning:
      - What felt like muddling through may look, to someone further back, like a route.
      - Things that you have finished with can begin a second life in other hands.
    advice: Set down the stages that you really went through, including the slow ones, for someone starting out.
    followup: What could I pass on from the way I have come?
