number: 25
name: Innocence
stance: hold
picture: Thunder rolls under an open sky, and every seed and creature stirs at the sound without stopping to ask why.
gentle_theme: how much in life is nobody’s fault
situation:
  - It describes a time when events take little notice of plans, and the one part that is wholly yours is your reason for acting.
  - This is a situation that may be simpler than the stories, hopes and suspicions that have grown up around it.
topics:
  relationship:
    - Between people, this can mean giving up tactics such as the delayed reply or the loaded hint. A response that had to be engineered seldom reassures the person who engineered it.
    - Where someone else is concerned, it asks how much you rehearse before you speak. Whether you can be unguarded in their company may tell you more than any analysis of their words.
  work:
    - At work, this can mean that thinking about how things look has crowded out the thing itself. Saying that you do not know yet is often less tiring than managing the impression.
    - In a career or a course of study, it points back to what interested you before it had to lead anywhere. That curiosity may still be a better compass than strategy.
  decision:
    - In a decision, there is often the reason you would give and the reason you have. An option for which the two are the same tends to be easier to live with.
    - Faced with a choice, you may be trying to outwit chance by foreseeing everything. Any path can surprise you, so it helps to ask which you could take in good faith.
  feeling:
    - Inwardly, this can be a plain reaction buried under opinions about whether you ought to have it. A child might name it in one word, and that word may be accurate.
    - With feelings, it draws a line between being affected and being to blame. Guilt sometimes steps in because it is easier to bear than the thought that nobody was in control.
  other:
    - In daily life, this often concerns the part that was not on the schedule. An interruption can have something in it for you, once you stop comparing it with the plan.
    - In practical matters, it can mean that the straightforward way is being passed over for seeming naive. Clever shortcuts often need more upkeep than the distance they save.
counsel:
  - The hexagram offers an open road on one condition, that what you appear to be doing is what you are doing.
  - The book’s model here is the early kings, who gave each living thing what its season called for and demanded nothing out of season.
unchanging: There may be no hidden message to decode here, and taking the matter at face value could be the fresh approach.
relating:
  - Underneath, this may be about a wish to be taken as you are, without having to calculate or perform.
  - In the background there may be something that nobody planned, and a question about how much of it is anyone’s doing.
reflection:
  - What would you do if you were not trying to produce an effect?
  - How did this look to you before you began working it out?
followups:
  insight: What is my real motive in this matter?
  action: How can I approach this without an angle?
lines:
  - stance: advance
    image: someone walking on with nothing up their sleeve
    theme: trusting an uncalculated impulse
    meaning:
      - A wish that you could explain to anyone it affects seldom needs much further vetting.
      - Second thoughts can pass for wisdom when they are only the fear of looking foolish.
    advice: Recall what you nearly said or did at the start, and try a small version of it.
    followup: How can I act on my first honest impulse?
  - stance: advance
    image: someone ploughing a field with no thought of the harvest
    theme: doing the thing for its own sake
    meaning:
      - Effort that is secretly a bargain turns sour whenever the payment is late.
      - New ground cannot show what it is good for until somebody has worked it a while.
    advice: Give this one hour that you would count as well spent even if nothing came of it.
    followup: Which part of this would I gladly do with no reward?
  - stance: caution
    image: a passer-by leading off a tethered ox, leaving the townspeople to answer for it
    theme: separating bad luck from blame
    meaning:
      - Simply being nearby can be enough to leave you holding the bill for another person’s act.
      - People who would never take advantage can forget to allow for someone who might.
    advice: Note down what was your doing and what was not, while you still remember clearly.
    followup: How can I guard against bad luck without growing suspicious of everyone?
  - stance: hold
    image: someone finding that they are able to hold steady
    theme: staying with what you know first-hand
    meaning:
      - Failing to win an argument about something does not mean that you have stopped knowing it.
      - Having nothing to cover up gives you a footing that takes very little effort to keep.
    advice: Write your own view in one sentence before you ask for anybody else’s.
    followup: How can I stay true to myself while hearing other views?
  - stance: hold
    image: an illness that comes to someone who did nothing to invite it
    gentle_image: something that arrives through nobody’s fault
    theme: letting a passing upset pass
    meaning:
      - Read as a metaphor, this is the sort of awkwardness that repeated repairs only keep alive.
      - A bad patch in your affairs need not reveal a flaw in you or in the plan.
    advice: Leave one minor misunderstanding uncorrected for a few days, and see whether it still needs you.
    followup: Which small upset am I prolonging by trying to fix it?
  - stance: withdraw
    image: someone without guile, on the point of making one more move
    theme: leaving a well-meant move unmade
    meaning:
      - A clear conscience can make it harder to notice that your efforts are landing badly.
      - Being yourself was enough earlier on, but frankness cannot supply an opening that is not there.
    advice: Put the next explanation or gesture in a draft, and leave it there for now.
    followup: How can I tell when my good intentions have stopped helping?
