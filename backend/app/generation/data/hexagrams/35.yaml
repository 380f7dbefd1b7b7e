number: 35
name: Progress
stance: advance
picture: The sun lifts clear of a wide plain, and field after field that was there all night comes into view.
gentle_theme: the wish to be seen as a whole person
situation:
  - It describes a time of becoming visible, when what you have been doing is more in view than it was.
  - The theme is recognition, and the way that being noticed changes what a person is offered and asked for.
topics:
  relationship:
    - Between people, this can mean warmth that grows by being acknowledged. Appreciation that has only been thought does nothing for the other person, and the same goes for a compliment you deflect.
    - In a relationship, it asks whether there is room for you to do well. A bond in which each can bring home good news without shrinking it tends to have somewhere to go.
  work:
    - At work, this can be a moment when a door is ajar and someone is prepared to listen. Good work seldom speaks for itself, and describing it accurately is different from boasting.
    - In working life, it points to gifts that can multiply, as a herd of horses does. An introduction or a little extra trust, put to use, may be worth more than praise.
  decision:
    - In a decision, it asks whether you are judging by an outdated estimate of yourself. An option may seem too big only because it was, when you last measured.
    - When you are choosing, it can help to separate doubts about a path from shyness about being seen on it. The two often feel alike and call for different answers.
  feeling:
    - Inwardly, this can be a lightening so gradual that you keep describing yourself as you were. It may show first in small things, such as an appetite or an interest returning.
    - Emotionally, it can touch the wish to be noticed and the unease that comes with it. Feeling like a fraud is often just the lag between growing and getting used to it.
  other:
    - In daily life, this can be a run in which requests get answered and errands go smoothly. Such mornings are well spent on the thing you had assumed would be refused.
    - In practical matters, it often concerns something that is ready to be shown. Once other people can see it, they can bring offers that you would not have known to ask for.
counsel:
  - The book’s model here is a lord who is rewarded with horses for bringing peace, and who makes no show of refusing them.
  - The old advice is to uncover your own good qualities, as the sun does by rising, without waiting for someone to dig for them.
unchanging: The daylight may be all that is on offer for now, and what you do in it is left open.
relating:
  - Underneath, this may be about wanting your efforts to be seen, perhaps by one person in particular.
  - In the background there may be a measure of how far along you ought to be, against which this is being read.
reflection:
  - What would you do next if you believed the good things said about you?
  - Which of your abilities has had the least daylight?
followups:
  insight: What would count as progress in my own eyes?
  action: How can I let what I do well be seen?
lines:
  - stance: hold
    image: someone stepping forward among people who do not yet know them
    theme: staying generous while trust catches up
    meaning:
      - You have known your own intentions for a long time, while others have only just met them.
      - The way you take a first rebuff can introduce you better than the attempt itself did.
    advice: Answer a cool reception with thanks, and leave the door open for a second look.
    followup: How can I stay at ease while I am still earning trust?
  - stance: hold
    image: someone advancing in sorrow, and a grandmother holding out a blessing
    gentle_image: a grandmother holding out a blessing
    theme: carrying on with kindness at your back
    meaning:
      - Moving forward often means leaving something, so sadness is no proof of a wrong turn.
      - While you watch for approval from one quarter, affection may be waiting unclaimed in another.
    advice: Share your news with someone who was fond of you before you had achieved anything.
    followup: Where can I find warmth that does not depend on my success?
  - stance: seek_help
    image: a company of people who are all of one mind
    theme: moving forward with others behind you
    meaning:
      - You may be the last person still asking whether you have the right to go ahead.
      - An aim that several people share no longer rises and falls with one person’s confidence.
    advice: Tell the people concerned what you hope to do, and let yourself count the nods.
    followup: Who already wants what I want, and how can we move together?
  - stance: caution
    image: someone advancing like a field rat, keeping to the shadows
    theme: advancing only by means you could explain
    meaning:
      - What is gained by stealth has to be guarded, so it never quite feels like yours.
      - Grabbing and hoarding often come from doubting that you would be given anything if you asked.
    advice: Find the part that you would least like examined, and put it straight of your own accord.
    followup: How could I ask openly for what I have been angling for?
  - stance: advance
    image: someone going on with no thought of losing or winning
    theme: going ahead without keeping score
    meaning:
      - Any single result contains a good deal of luck, which makes it a poor verdict on you.
      - People often do their best once they have decided that they could survive a miss.
    advice: Count your attempts this week, and leave the results uncounted.
    followup: What would I attempt if I were not keeping score?
  - stance: caution
    image: someone advancing horns first to subdue their own town
    theme: confining toughness to one brief task
    meaning:
      - When easy gains run out, the drive behind them can harden and turn on whoever is nearest.
      - A burst of strictness can clear a backlog, but it makes a poor way to live.
    advice: Choose one thing of your own to sort out firmly, and fix when the crackdown ends.
    followup: How can I be firm with myself without becoming harsh?
