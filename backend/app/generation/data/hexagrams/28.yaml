number: 28
name: Great Preponderance
stance: advance
picture: A lake has risen over its banks and stands above the treetops, far more water than the valley usually holds.
gentle_picture: A wide lake stands among tall trees, whose trunks rise straight out of the water.
gentle_theme: how it feels to carry more than usual, and who shares the load
situation:
  - It describes an exceptional time, when a great deal of weight rests on supports that were made for ordinary days.
  - This is a situation that has grown by small additions, each reasonable in itself, until the total is out of all proportion.
topics:
  relationship:
    - Between people, this can mean that one bond is being asked to carry what a whole circle of friends once might. The creaking may say more about the load than about the affection.
    - In a relationship, it can point to one person serving as the roof beam. From underneath, a beam looks fine until it says otherwise, so the strain may need putting into words.
  work:
    - At work, this often marks a role that has outgrown its hours or its backing. Coping well can hide the problem from the very people who could do something about it.
    - In working life, it can mean that an emergency pace has become the standard one. Better time management does little when the sum itself does not add up.
  decision:
    - In a decision, it questions whether leaving things alone is really the cautious option. Carrying on has a weight of its own, which belongs on the scales with the rest.
    - With a choice this heavy, you may have loaded several questions on to one. Taken apart, some could prove to be ordinary, leaving a single one that calls for nerve.
  feeling:
    - Inwardly, this can be the state in which a lost key brings you close to tears. The reaction may be the right size for the whole load, of which the key is the top.
    - Emotionally, it can mean that too much has arrived at once. Bending under that is what sound timber does, and it is a fair reason to ask someone to take an end.
  other:
    - In daily life, this can be a schedule with no slack in it, where one late thing topples five others. Removing a whole commitment may do more than trimming them all.
    - In practical matters, it often describes a plan that is strong in the middle and thin at the ends. The main idea may need less attention than whatever is holding it up.
counsel:
  - The hexagram treats the bending beam as notice given in good time, and favours having a direction over bracing harder.
  - The old advice is to be unafraid of changing an arrangement that others think fine, since they are not the ones standing under it.
unchanging: A strain that stays constant can stop registering, so it may help to describe your week to someone and watch their face.
relating:
  - Underneath, this may be about how much has come to depend on one person or one arrangement.
  - In the background there may be a sense that these are not normal times, and that the usual measures do not fit them.
reflection:
  - Which part of this weight did you never agree to carry?
  - What would you allow yourself if you admitted that this is exceptional?
followups:
  insight: Where is the weight in my life really resting?
  action: How can I spread this load across more supports?
lines:
  - stance: hold
    image: a mat of white grass laid beneath an offering
    theme: preparing the ground with extra care
    meaning:
      - How a weighty thing is set down can matter as much as what it is.
      - The precautions that protect most are often as cheap and ordinary as grass.
    advice: Add one cushion to your next step, such as a spare hour or a word of notice.
    followup: What simple preparation would give me a softer landing?
  - stance: advance
    image: a withered willow putting out shoots, and an old man newly married
    gentle_image: an old willow beside the water, and a wedding
    theme: welcoming new life from an unlikely quarter
    meaning:
      - A part of your life that you had written off may only have been short of water.
      - What looks like a mismatch can work because each side has what the other ran out of.
    advice: Spend an hour with a person or an idea from well outside your usual range.
    followup: How can I encourage the fresh growth I had stopped expecting?
  - stance: caution
    image: a roof beam bending under its load
    gentle_image: a roof beam carrying its load
    theme: shedding weight before something gives
    meaning:
      - Pride in being the one who copes can make every offer of help sound like criticism.
      - Having held so far is weak evidence of being able to hold any more.
    advice: Tell one person exactly which part you cannot keep up, and ask them to take it.
    followup: What can I hand over before the strain gets worse?
  - stance: hold
    image: a roof beam arching upward beneath the weight of the roof
    theme: protecting the margin you have regained
    meaning:
      - The first sign of spare strength is often taken as room for another burden.
      - You may be equal to this one task, provided that it stays one task.
    advice: Leave any time that has just come free unfilled for a week.
    followup: How can I keep my strength for the thing that needs it?
  - stance: hold
    image: a withered willow in blossom, and an old woman newly married
    gentle_image: an old willow in blossom
    theme: telling a brief lift from real renewal
    meaning:
      - A change of appearance can raise everyone’s spirits while drawing on the same low reserves.
      - Some pleasures harm nothing and solve nothing, and they only disappoint when taken for a cure.
    advice: For each thing you do to brighten the surface, do one that feeds the roots.
    followup: What would restore me at a deeper level than a quick lift?
  - stance: caution
    image: someone wading out into water that is too deep for them
    gentle_image: someone standing at a wide ford
    theme: getting help before going any deeper
    meaning:
      - Caring greatly about something can carry you past your depth, and no cause needs you to go under.
      - The distance already waded can seem a reason to continue, just when you most need the bank.
    advice: Stop where you can still stand, and tell someone today how much this has become.
    followup: Who could help me get back within my depth?
