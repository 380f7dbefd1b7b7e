number: 31
name: Influence
stance: advance
picture: A lake lies in the hollow of a summit, the rock holding up the water and the water seeping down through the rock.
gentle_theme: being moved, and how feeling passes between people who care
situation:
  - It describes being touched by something before you have formed an opinion of it, and having an effect on it in turn.
  - This is a situation in which much passes by tone, timing and presence, beneath whatever is being said.
topics:
  relationship:
    - Between people, this is the book’s picture of courtship, in which the mountain places itself below the lake. An approach tends to move someone most when it leaves them free to decline.
    - In any close tie, it asks whether the effect runs both ways. It can be telling to recall when each of you last changed a plan or an opinion because of the other.
  work:
    - At work, this can mean that rapport is deciding more than argument is. People often become open to a proposal once they see that their own remarks have altered it.
    - In working life, it points to the subjects and people that make you sit forward. That involuntary response can be useful evidence about where you would do your best work.
  decision:
    - In a decision, your body may have cast a vote already. Saying each option aloud and noticing what tightens or eases can add something that the list of reasons left out.
    - When you feel drawn one way, it asks where the pull comes from. A preference that changes with whoever you last spoke to may not yet be your own.
  feeling:
    - Inwardly, this can mean that you are picking up more than usual from those around you. Some of what you feel may have begun as somebody else’s mood.
    - Emotionally, it suggests that something has got through to you. Being so easily stirred can feel like weakness, though it is the same opening by which delight gets in.
  other:
    - In daily life, this can be a place, a remark or a chance meeting that keeps coming back to you. What lingers like that has usually found something in you to answer it.
    - In practical matters, it often favours the personal approach. A visit or a voice may shift what several careful written messages have left exactly where it was.
counsel:
  - The hexagram welcomes the attraction and speaks of marriage, its way of saying that what moves you deserves a lasting form.
  - The old advice is to arrive with some space unfilled, since a summit can only hold a lake where it is hollow.
unchanging: Simply registering that this has affected you, and how deeply, may come before any question of what to do about it.
relating:
  - Underneath, this may be about a wish to reach someone, and to feel that it has made a difference to them.
  - In the background there may be a pull, towards a person or a possibility, that is colouring how the facts look.
reflection:
  - What has moved you here more than you have let on?
  - Whose influence would you like to have more of, and whose less?
followups:
  insight: What is it in me that responds so strongly to this?
  action: How can I stay open to others while keeping my own shape?
lines:
  - stance: hold
    image: a first stirring in the big toe
    theme: noticing an inclination without rushing it
    meaning:
      - Large changes of direction often begin as a twitch of curiosity that would be embarrassing to mention.
      - An interest this new can be flattened by being asked what it is for.
    advice: Keep a tally this week of how often the thought comes back unprompted.
    followup: How can I give a faint interest room to show itself?
  - stance: caution
    image: a stirring in the calves, which are restless to be off
    theme: staying put until you have a reason
    meaning:
      - The wish to do something may really be a wish to stop feeling unsettled.
      - Moving before anything has invited you can mean arriving where nobody is ready for you.
    advice: Give your legs a real walk, and leave the matter itself where it is for today.
    followup: What can I do with my restlessness besides obeying it?
  - stance: caution
    image: a stirring in the thighs, which cling to whatever they follow
    theme: choosing for yourself what to follow
    meaning:
      - When another person’s every move sets off one of yours, responsiveness has turned into being towed.
      - Keeping close behind something can feel like devotion while it costs you your view of the road.
    advice: Make one plan this week without first checking what anybody else is doing.
    followup: Where would I go if I were following nobody?
  - stance: hold
    image: someone darting anxiously to and fro, with only friends following their thinking
    theme: resting on one clear intention
    meaning:
      - Adjusting yourself to every reaction leaves people with nothing definite to respond to.
      - A settled heart tends to be felt further away than the most carefully aimed persuasion.
    advice: Say what you mean once, and resist going back to check how it landed.
    followup: How can I stop managing the impression I make?
  - stance: hold
    image: a stirring deep in the flesh of the back
    gentle_image: a feeling held quietly between the shoulders
    theme: relying on a conviction that runs deep
    meaning:
      - The things you are surest of may produce the least excitement, and so get overlooked.
      - With something firm at your back, you can listen warmly without being carried off.
    advice: Name what has stayed the same through all your moods about this, and lean on that.
    followup: How can I act from my deepest conviction here?
  - stance: caution
    image: a stirring in the jaw, the cheeks and the tongue
    theme: backing words with something done
    meaning:
      - Talking well about a thing can release just enough of the urge to prevent your doing it.
      - Charm works while the conversation lasts, and may leave little behind the next morning.
    advice: Before you discuss this again, do one small thing that would give you something to report.
    followup: How can I show what I have so far only said?
