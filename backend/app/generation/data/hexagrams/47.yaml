number: 47
name: Oppression
stance: hold
picture: The water has sunk beneath the bed of the lake, leaving cracked mud above and a stream running out of sight below.
gentle_picture: A stream runs quietly beneath the bed of a lake, out of sight of anyone on the shore.
gentle_theme: tiredness, and the wish to be understood without explaining
situation:
  - It describes feeling hemmed in and short of reserves, so that things you once did without thinking now take planning.
  - This is a time when it is hard to make yourself believed, and that can weigh more than the difficulty itself.
topics:
  relationship:
    - Between people, this can be the weariness of having said the same thing in every way you know. Going unheard is no proof that you put it badly or asked too much.
    - In a relationship, tiredness and lack of love can look alike. It may help to notice whether the strain comes from outside the bond or from within it, since those need different help.
  work:
    - At work, this can mean being asked for the usual results without the usual means. A shortage of time, money or backing is easily misread as a shortage of talent.
    - In working life, it may be a stretch when nothing you send out gets an answer. One colleague or friend who knows your work can keep that silence from becoming your opinion of yourself.
  decision:
    - In a decision, exhaustion can shrink the field to two bad options. Others often come back into view after sleep, a meal and a talk with someone outside the problem.
    - When every choice seems blocked, it can help to test the walls separately. Some may be stone, while others were only ever assumed, or were true last year.
  feeling:
    - Inwardly, this can be a flatness in which even good things fail to register. Such a state often claims to be permanent, and is a poor judge of that. It deserves company and care.
    - As a state of mind, it can mean being tired and then blaming yourself for the tiredness. The second load is often the heavier, and talking to someone can help to lift it.
  other:
    - In daily life, this may be a period with no slack in it, when one late bus undoes the day. Doing only the essentials can be good management.
    - In practice, it can mean dealing with a system that does not listen. A written record, or someone to speak on your behalf, may get further than another attempt to explain.
counsel:
  - The hexagram still sees a way through, and favours trusting what you know of yourself over arguing with anyone who refuses to hear.
  - The book’s model here is someone whose purpose outlasts the drought, which can mean giving your strength to one thing and excusing the rest.
unchanging: A tight place can seem endless from inside, which is good reason to borrow the view of someone standing outside it.
relating:
  - Underneath, this may be about being more tired than you have let on, perhaps even to yourself.
  - In the background there may be a sense of having little room, and a wish for someone to believe how that feels.
reflection:
  - Who believes you without needing it all explained?
  - What puts even a little water back in your lake?
followups:
  insight: What remains sound in me when my reserves are low?
  action: How can I make a little more room for myself?
lines:
  - stance: caution
    image: someone stuck on a bare stump in a dark valley, seeing nobody
    gentle_image: someone sitting on a tree stump in a valley
    theme: getting back within reach of other people
    meaning:
      - Isolation seldom feels like a choice, since it is made of one cancelled plan after another.
      - Low spirits tend to advise against company, which is the very thing that might correct them.
    advice: Get into daylight today, and ring someone while you are out there.
    followup: Who could I get back in touch with this week?
  - stance: hold
    image: someone hemmed in amid wine and food as a scarlet apron of office arrives
    theme: finding what is missing before you move
    meaning:
      - Trouble that looks like good fortune is hard to mention, so the pressure builds towards something rash.
      - When comfort fails to satisfy, bolting can carry the same hunger to a different table.
    advice: Keep one hour this week for something that you value and nobody rewards.
    followup: How can I feed the need that comfort does not reach?
  - stance: caution
    image: someone hemmed in by rocks, clutching thorns, and coming home to find nobody
    gentle_image: someone picking a way among rocks and brambles
    theme: loosening your grip on what wounds you
    meaning:
      - Under pressure you may grab the nearest support without noticing that it adds to the pain.
      - A struggle can absorb you so completely that the comforts you were counting on go untended.
    advice: Give the problem an evening off, and spend it with someone who is good to you.
    followup: What could I lean on that does not hurt me?
  - stance: hold
    image: someone coming slowly, slowly, hemmed in by a bronze carriage
    theme: keeping your direction despite the delay
    meaning:
      - The arrangements that were meant to carry you may be what makes it hard to turn.
      - Shame about being late can cause more delay than the original obstacle did.
    advice: Send word of where you have got to, even if that is not very far.
    followup: How can I follow through on something I am late with?
  - stance: seek_help
    image: someone wounded and hemmed in by the crimson aprons of office
    gentle_image: someone surrounded by officials in crimson aprons
    theme: finding allies beyond those in charge
    meaning:
      - Being treated badly by an authority can make you doubt your own account of what happened.
      - Relief may come in such small instalments that it takes a friend to point them out.
    advice: Write down what happened in order, and show it to someone independent.
    followup: Where can I find support that is truly on my side?
  - stance: advance
    image: someone caught in creeping vines on swaying ground, afraid to move
    gentle_image: someone standing among trailing vines
    theme: testing whether the old restraints still hold
    meaning:
      - Caution learned among rocks can persist when there is nothing round you but vines.
      - You may have counted every regret that moving could bring, and none that standing still does.
    advice: Try one small, safe thing that you have been assuming you cannot do.
    followup: Where do I have more freedom than I have been using?
