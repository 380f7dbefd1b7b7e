number: 29
name: The Abysmal
stance: caution
picture: A river runs between sheer walls, dropping into one dark pool, filling it, and spilling over into the next.
gentle_picture: A river runs between high banks from one pool to the next, and is the same water in each.
gentle_theme: feeling out of your usual surroundings, and what stays constant in you
situation:
  - It describes a stretch in which one demand follows hard on another, and you can see only as far as the next bend.
  - This is a place that you may recognise from before, where the footing is uncertain and experience is most of your equipment.
topics:
  relationship:
    - Between people, this can mean landing in the same painful spot by a different route each time. Describing the pattern to someone outside it may show whether it is hard going or unsafe.
    - In matters of closeness, it often touches the fear of being dropped. An earlier fall can deepen a present one, and reliability in small things may count for more than any declaration.
  work:
    - At work, this can be a run of problems with no recovery time between them. Checklists and plain routines earn their keep now, because they still function when you are rattled.
    - In a rough patch of working life, it can be tempting to cover one gap by digging another. Reporting the true position early often keeps a single problem from becoming two.
  decision:
    - In a decision, it can mean that no option feels safe, so that fear cannot tell them apart. It may help to ask which risk you know how to handle, and with whom.
    - When a choice has to be made in the dark, the whole route may be too much to ask for. Water finds its way by settling only the next few feet.
  feeling:
    - Inwardly, this can be a low place from which everything looks as though it had always been so. That is how walls affect a view, and another person can often see over them.
    - When a hard feeling returns, it can seem that you have learned nothing. Yet you may know things about it now, such as what helped last time and who was good to call.
  other:
    - In daily life, this can be one of those spells when troubles come in convoy. Their arriving together need not mean anything about you, though it is reason to lower the day’s demands.
    - In practical matters, it suggests allowing for a second snag behind the first. Spare time, a fallback and someone who knows your plans can turn a hazard into a nuisance.
counsel:
  - The hexagram places the first opening in the heart, where something you trust can keep you moving before the surroundings have changed.
  - The book’s model here is the teacher who goes over the same ground again and again, until what was frightening has become a skill.
unchanging: When the middle of a gorge is all you can see, it helps to have company that remembers the country on either side.
relating:
  - Underneath, this may be about an old fear that gives the present question more depth than it seems to have.
  - The deeper concern may be what you can rely on in yourself, and in others, when nothing feels solid.
reflection:
  - What carried you through the last time things were this uncertain?
  - Who would you want beside you for the next stretch?
followups:
  insight: What stays true in me when things are hard?
  action: How can I get safely through the part just ahead of me?
lines:
  - stance: caution
    image: someone climbing down, pit after pit, into the hollow at the bottom
    gentle_image: a traveller on uneven ground
    theme: noticing what you have grown used to
    meaning:
      - Each step down looks small from the one before, so the whole descent goes unmeasured.
      - Becoming skilled at coping with something can take away the prompt to get clear of it.
    advice: Compare an ordinary day now with one from a better time, and show a friend the difference.
    followup: How can I stop treating a bad situation as my normal?
  - stance: hold
    image: someone in a hazardous pit, feeling about for small gains
    gentle_image: someone feeling their way by small steps
    theme: settling for one small gain
    meaning:
      - In a tight place, the search for a complete answer can hide the partial ones within reach.
      - A very minor success matters here, because it shows that what you do still has an effect.
    advice: Choose something that takes under fifteen minutes and leaves you slightly better placed.
    followup: What small gain is within my reach today?
  - stance: caution
    image: someone between two pits, with one hazard ahead and another behind
    gentle_image: someone pausing between two stretches of uneven ground
    theme: pausing until you can see a foothold
    meaning:
      - Alarm insists that any move is better than none, and here it is a poor guide.
      - Swinging between two bad options can use up the attention that might have found a third.
    advice: Do only what safety requires today, and talk the rest through once you have slept.
    followup: How can I steady myself when no option looks good?
  - stance: seek_help
    image: wine and two bowls of grain in plain clay, passed through a window
    theme: accepting simple help without ceremony
    meaning:
      - Someone who cannot lift you out may still be able to bring you supper, and that counts.
      - Waiting until you are presentable can keep people away just when they would be most use.
    advice: Send a two-line message saying what would help, and leave out the apology.
    followup: What plain kind of help could I ask for now?
  - stance: hold
    image: water in a pit, come level with the rim and no higher
    gentle_image: water lying level with the rim of a pool
    theme: doing just enough to get through
    meaning:
      - The point where things stop getting worse is easy to miss, because nothing happens at it.
      - The way out is usually at the lowest part of the rim, and it need not be impressive.
    advice: Decide what would count as good enough here, and stop when you reach it.
    followup: What is the least I need to do to move on from here?
  - stance: caution
    image: someone tied with rope and cord behind a thicket of thorns
    gentle_image: someone sitting beside a thick hedge
    theme: bringing in help from outside the tangle
    meaning:
      - Knots that are out of your own reach can be quite ordinary work for another pair of hands.
      - Shame about being stuck can act as a second hedge, keeping out the people who could help.
    advice: Find out who deals with this kind of difficulty every day, and make one enquiry.
    followup: Who has the means to help me out of this tangle?
