number: 18
name: Work on the Decayed
stance: advance
picture: Wind is trapped at the foot of a mountain, turning over the same stale air in a hollow that nobody has cleared for years.
gentle_picture: A breeze circles at the foot of a mountain, in a hollow where people have lived for generations.
gentle_theme: old family feelings, and the way they can surface at such times
situation:
  - It describes a matter with a history, in which what shows today was set going some time ago, perhaps by other hands.
  - This is a time when something long left under its lid has come to notice, together with the question of how it got there.
topics:
  relationship:
    - Between people, this can be a pattern that is older than the relationship itself. Each of you learned somewhere what to do with anger or need, and those lessons can be revised.
    - In a relationship, it may point to small things left unsaid until they turned sour. Airing them can smell worse at first, and the clearing takes willingness on both sides.
  work:
    - At work, this often concerns a stopgap that has become the system. Finding out what it was first meant to solve can show how much of it is still needed.
    - In working life, the opening may lie in the mess that nobody wants. Repair has less glamour than invention, and it teaches you how the whole thing really fits together.
  decision:
    - In a decision, it asks which option deals with the cause and which only moves you away from the symptom. A cause that goes unexamined has a way of travelling with you.
    - When you are choosing, an inherited rule about what people like you do may be narrowing the field. It is worth asking who made it, and what they were afraid of.
  feeling:
    - Inwardly, a reaction that seems too big for its occasion may be the right size for an earlier one. Knowing its age can make it less bewildering.
    - The voice in which you criticise yourself may have been somebody else’s first. What was learned by repetition tends to be unlearned in the same way, and more easily with help.
  other:
    - In daily life, this can be the cupboard, the inbox or the errand that you have trained yourself not to see. Avoiding it may already take more effort than an afternoon’s clearing.
    - In practice, it often concerns a fault that keeps coming back after each quick fix. The place where it shows is seldom the place where it starts.
counsel:
  - The hexagram backs a thorough repair, and gives as many days to watching over it afterwards as to understanding it beforehand.
  - The old advice is first to stir things up and then to feed what is sound, since clearing alone leaves only bare ground.
unchanging: Seeing how this came about may be the present stage of the work, even if nothing has yet been touched.
relating:
  - Underneath, this may be about something handed down to you, and how much of it you regard as yours.
  - In the background there may be unfinished business that lends the present question some of its weight.
reflection:
  - When did this really begin?
  - Which old pattern would you like to stop passing on?
followups:
  insight: Where did I learn the pattern that is showing up here?
  action: How can I begin to mend what has been neglected?
lines:
  - stance: advance
    image: a child mending what the late father let rot
    gentle_image: a child taking up a task handed down by the father
    theme: taking up a repair you inherited
    meaning:
      - Doing things differently from those before you can feel like an accusation, though it may complete their work.
      - Whose fault it was and who can fix it are separate questions, and only one is still open.
    advice: Pick one custom that you never chose, and try a week without it.
    followup: What can I repair even though I did not break it?
  - stance: caution
    image: someone mending what the mother let rot
    gentle_image: someone taking up a task handed down by the mother
    theme: loosening a tender knot by degrees
    meaning:
      - A habit that once kept someone safe tends to grip harder when it is attacked.
      - Where care and harm have grown together, a correction can be heard as a rejection of the care.
    advice: Acknowledge what the old way was trying to protect before you propose one change.
    followup: How can I change a pattern while respecting the need behind it?
  - stance: advance
    image: someone briskly mending what the father let rot, with a little regret
    gentle_image: someone briskly taking up an old family task
    theme: accepting some clumsiness as the price of repair
    meaning:
      - Something held in for years seldom comes out at the right volume the first time.
      - Wincing at how you did it is different from wishing that you had left it undone.
    advice: If you have been too blunt, take back the tone and keep the point.
    followup: How can I stand by a change that I made imperfectly?
  - stance: caution
    image: someone indulging what the father let rot
    gentle_image: someone being easygoing about an old family task
    theme: ending your allowances for an old problem
    meaning:
      - You can get so good at stepping over a broken stair that you forget it is broken.
      - Understanding why something went wrong can slide into an excuse for letting it go on.
    advice: Count the ways in which you work around this problem in one ordinary day.
    followup: What have I been excusing that needs to be dealt with?
  - stance: advance
    image: someone being praised while mending what the father let rot
    gentle_image: someone being praised for taking up an old family task
    theme: restoring a thing to its first purpose
    meaning:
      - The resistance that you are braced for may turn out to be relief that somebody has begun.
      - An inheritance usually includes the tools for its own repair, and you may have received those too.
    advice: Describe the change that you want by starting with what it keeps.
    followup: What is worth saving in what was handed down to me?
  - stance: withdraw
    image: someone who serves neither king nor lord, and holds their own work higher
    theme: reserving yourself for your own work
    meaning:
      - Being able to see what is wrong can feel like a summons, but it need not be one.
      - Some patterns are best answered by building a life that runs on different lines.
    advice: Let one problem that is not yours go unrescued, and spend the hour making something.
    followup: What would I devote myself to if I stopped being the fixer?
